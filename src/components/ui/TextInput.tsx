import type { ComponentPropsWithRef } from "react"
import { Platform, TextInput as NativeTextInput } from "react-native"

import { useColorResolver } from "@/lib/theme/colorTokens"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>

/** A text input with the theme's font and colours, and no frame. */
export function TextInput({ className, ...inputProps }: TextInputProps) {
  const getColor = useColorResolver()

  return (
    <NativeTextInput
      placeholderTextColor={getColor("foreground-muted")}
      cursorColor={getColor("accent")}
      selectionHandleColor={getColor("accent")}
      selectionColor={getColor(Platform.OS === "android" ? "selection" : "accent")}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      // On a phone `p-0` sets each side, which would override a caller's `px-*` and `py-*`.
      className={mergeClassNames(
        "px-0 py-0 font-body text-[16px] text-foreground outline-0",
        className,
      )}
      {...inputProps}
    />
  )
}
