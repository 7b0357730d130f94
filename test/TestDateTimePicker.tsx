import { fireEvent, screen } from "@testing-library/react-native"
import { TextInput } from "react-native"

import type { DateTimePickerProps } from "@/lib/services"

const PICKER_LABEL = "Test date and time picker"

export function TestDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={PICKER_LABEL}
      value={value.toISOString()}
      onChangeText={text => (text ? onConfirm(new Date(text)) : onCancel())}
    />
  )
}

/** Confirms the open picker with `value`, or cancels it when `value` is null. */
export async function submitDateTimePicker(value: Date | null): Promise<void> {
  const picker = await screen.findByLabelText(PICKER_LABEL, { includeHiddenElements: true })
  await fireEvent.changeText(picker, value?.toISOString() ?? "")
}
