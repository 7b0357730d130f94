import type { ComponentPropsWithRef } from "react"
import { TextInput as NativeTextInput } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>

/** A text input with the theme's font and colours, and no frame. */
export function TextInput({ className, ...inputProps }: TextInputProps) {
  return (
    <NativeTextInput
      placeholderTextColorClassName="accent-foreground-muted"
      cursorColorClassName="accent-accent"
      selectionHandleColorClassName="accent-accent"
      selectionColorClassName="accent-accent android:accent-selection"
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
