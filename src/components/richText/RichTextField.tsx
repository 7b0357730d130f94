import { useImperativeHandle, useRef, useState, type Ref } from "react"
import { View } from "react-native"
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
} from "react-native-enriched-html"

import { FieldMessage } from "@/components/ui/FieldMessage"
import { Surface } from "@/components/ui/Surface"
import { extractPlainText, sanitizeRichText } from "@/lib/text/richText"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useColorToken } from "@/lib/theme/useColorToken"

import { FormatToolbar, type FormatCommand } from "./FormatToolbar"
import { useRichTextStyles } from "./useRichTextStyles"
import { wrapHtml } from "./wrapHtml"

const INPUT_STYLE = { minHeight: 96, paddingHorizontal: 16, paddingBottom: 14 }

type RichTextFieldProps = {
  ref: Ref<{ focus: () => void }>
  label: string
  placeholder: string
  /** The input is uncontrolled: a later value only updates the character count. */
  html: string
  onChange: (html: string) => void
  error: string | undefined
  characterLimit: number
}

export function RichTextField({
  ref,
  label,
  placeholder,
  html,
  onChange,
  error,
  characterLimit,
}: RichTextFieldProps) {
  const { textStyle, htmlStyle } = useRichTextStyles()
  const accentColor = useColorToken("accent")
  const mutedColor = useColorToken("foreground-muted")
  const inputRef = useRef<EnrichedTextInputInstance>(null)
  const [defaultValue] = useState(() => wrapHtml(sanitizeRichText(html)))
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(null)
  const [focusState, setFocusState] = useState<"untouched" | "focused" | "blurred">("untouched")

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }))

  function toggleFormat(command: FormatCommand) {
    inputRef.current?.focus()
    inputRef.current?.[command]()
  }

  function changeHtml(nextHtml: string) {
    // The input also reports its content while it loads `defaultValue`, which is not an edit.
    if (focusState !== "untouched") onChange(sanitizeRichText(nextHtml))
  }

  return (
    <View className="gap-1.5">
      <Surface
        className={mergeClassNames(
          "p-0",
          focusState === "focused" && "border-accent",
          error && "border-danger",
        )}
      >
        <FormatToolbar
          label={label}
          state={focusState === "focused" ? formatState : null}
          onToggle={toggleFormat}
        />
        <EnrichedTextInput
          ref={inputRef}
          // This native view is not a `View`, so `aria-label` does not reach it.
          accessibilityLabel={label}
          defaultValue={defaultValue}
          placeholder={placeholder}
          placeholderTextColor={mutedColor}
          cursorColor={accentColor}
          scrollEnabled={false}
          linkRegex={null}
          mentionIndicators={[]}
          style={{ ...textStyle, ...INPUT_STYLE }}
          htmlStyle={htmlStyle}
          onFocus={() => setFocusState("focused")}
          onBlur={() => setFocusState("blurred")}
          onChangeHtml={event => changeHtml(event.nativeEvent.value)}
          onChangeState={event => setFormatState(event.nativeEvent)}
        />
      </Surface>
      <FieldMessage
        error={error}
        value={extractPlainText(html).replaceAll("\n", "")}
        characterLimit={characterLimit}
      />
    </View>
  )
}
