import type { LucideIconData } from "@lucide/icons"
import { useState } from "react"

import { ListRow } from "@/components/ui/ListRow"
import { OptionSheet } from "@/components/ui/OptionSheet"

type SelectRowProps<Value> = {
  icon: LucideIconData
  label: string
  options: { value: Value; label: string; description?: string; icon?: LucideIconData }[]
  value: Value
  onChange: (value: Value) => void
}

export function SelectRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
