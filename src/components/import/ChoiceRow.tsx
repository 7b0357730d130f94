import type { LucideIcon } from "lucide-react-native"
import { useState } from "react"

import { ListRow } from "@/components/ui/ListRow"
import { OptionSheet } from "@/components/ui/OptionSheet"

type ChoiceRowProps<Value> = {
  label: string
  description?: string
  sheetTitle: string
  options: { value: Value; label: string; description?: string; icon?: LucideIcon }[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** A row of a ListSection that shows the selected option and opens the others in a sheet. */
export function ChoiceRow<Value extends string | null>({
  label,
  description,
  sheetTitle,
  ...selectionProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = selectionProps.options.find(({ value }) => value === selectionProps.value)
  return (
    <>
      <ListRow
        icon={selectedOption?.icon}
        label={label}
        description={description}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
        {...selectionProps}
      />
    </>
  )
}
