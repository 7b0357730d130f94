import type { ComponentProps } from "react"
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form"
import { useTranslation } from "react-i18next"

import { translateIssue } from "@/lib/i18n/translateIssue"

import { TextField } from "./TextField"

type ControlledTextFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof TextField
> & {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** Subscribes to one form value, so that a keystroke renders only this field. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateIssue(t, fieldState.error)}
      {...fieldProps}
    />
  )
}
