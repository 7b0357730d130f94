import { useState } from "react"

import { ListRow } from "@/components/ui/ListRow"
import { OptionSheet } from "@/components/ui/OptionSheet"

type ChoiceRowProps<Value> = {
  label: string
  sheetTitle: string
  options: { value: Value; label: string; description?: string }[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** A row of a ListSection that shows the selected option and opens the others in a sheet. */
export function ChoiceRow<Value extends string | number | null>({
  label,
  sheetTitle,
  ...selectionProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = selectionProps.options.find(({ value }) => value === selectionProps.value)
  return (
    <>
      <ListRow label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
        {...selectionProps}
      />
    </>
  )
}
