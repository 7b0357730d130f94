import type { LucideIconData } from "@lucide/icons"
import { View } from "react-native"

import { playSelectionHaptic } from "@/lib/theme/haptics"

import { OptionRow } from "./OptionRow"
import { Sheet, type SheetProps } from "./Sheet"

type OptionSheetProps<Value> = SheetProps & {
  options: readonly { value: Value; label: string; description?: string; icon?: LucideIconData }[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** A single choice, which closes the sheet. `children` appear below the options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    playSelectionHaptic()
    sheetProps.onClose()
    onChange(value)
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" className="-mx-3">
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={String(value)}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
            {...rowProps}
          />
        ))}
      </View>
      {children}
    </Sheet>
  )
}
