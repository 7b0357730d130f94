import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { FieldMessage } from "./FieldMessage"
import { MAX_FONT_SCALES, Text } from "./Text"
import { TextInput, type TextInputProps } from "./TextInput"

const VARIANT_CLASSES = {
  outlined: "rounded-control border bg-surface px-4 py-3",
  title: "border-b py-2.5 font-display text-[24px]",
}

type TextFieldProps = Omit<TextInputProps, "maxLength"> & {
  /** Visible in the "outlined" variant, and the accessible name in both. */
  label: string
  variant?: keyof typeof VARIANT_CLASSES
  error?: string
  /** In code points. Longer text is counted as over the limit and is never truncated. */
  characterLimit?: number
}

export function TextField({
  label,
  variant = "outlined",
  error,
  characterLimit,
  className,
  ...inputProps
}: TextFieldProps) {
  const isOutlined = variant === "outlined"

  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      {isOutlined && (
        <Text variant="caption" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={isOutlined ? undefined : MAX_FONT_SCALES.title}
        className={mergeClassNames(
          "min-h-12.5",
          VARIANT_CLASSES[variant],
          isOutlined && inputProps.multiline && "min-h-28",
          error ? "border-danger" : "border-border focus:border-accent",
        )}
        {...inputProps}
      />
      <FieldMessage error={error} value={inputProps.value} characterLimit={characterLimit} />
    </View>
  )
}
