import { useImperativeHandle, useRef, useState, type Ref } from "react"
import { Platform, View } from "react-native"
import { EnrichedTextInput } from "react-native-enriched-html"

import { useColorToken } from "@/lib/theme/colorTokens"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import {
  countVisibleCodePoints,
  extractPlainText,
  sanitizeRichText,
  wrapHtml,
} from "@/lib/utils/richText"

import { FieldMessage } from "../FieldMessage"
import { Surface } from "../Surface"
import { Text } from "../Text"
import { FormatButtons } from "./FormatButtons"
import type { RichTextControls } from "./useRichTextControls"
import { useRichTextStyles } from "./useRichTextStyles"

const INPUT_STYLE = { minHeight: 96, paddingHorizontal: 16, paddingBottom: 14 }
// iOS ignores `cursorColor` and draws the caret in `selectionColor`.
const SELECTION_COLOR_TOKEN = Platform.OS === "ios" ? "accent" : "selection"

type RichTextFieldProps = {
  ref: Ref<{ focus: () => void }>
  controls: RichTextControls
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
  controls,
  label,
  placeholder,
  html,
  onChange,
  error,
  characterLimit,
}: RichTextFieldProps) {
  const { inputRef, hasFocus, setHasFocus, setFormatState, toggleFormat } = controls
  const { textStyle, htmlStyle } = useRichTextStyles()
  const accentColor = useColorToken("accent")
  const mutedColor = useColorToken("foreground-muted")
  const selectionColor = useColorToken(SELECTION_COLOR_TOKEN)
  const [defaultValue] = useState(() => wrapHtml(sanitizeRichText(html)))
  const hasBeenFocusedRef = useRef(false)

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }))

  function handleFocus() {
    hasBeenFocusedRef.current = true
    setHasFocus(true)
  }

  function changeHtml(inputHtml: string) {
    const nextHtml = sanitizeRichText(inputHtml)
    // Before its first focus, the input reports `defaultValue` as it loads it, which is not an edit.
    // Drag and drop is an edit without focus, and it always adds text.
    const isEdit =
      hasBeenFocusedRef.current || countVisibleCodePoints(nextHtml) > countVisibleCodePoints(html)
    if (isEdit) onChange(nextHtml)
  }

  return (
    <View className="gap-1.5">
      <Surface
        className={mergeClassNames("p-0", hasFocus && "border-accent", error && "border-danger")}
      >
        <View className="min-h-11 flex-row flex-wrap justify-between px-1">
          <Text variant="caption" tone="muted" className="pt-[13px] pl-3">
            {label}
          </Text>
          {!hasFocus && <FormatButtons state={null} onToggle={toggleFormat} />}
        </View>
        <EnrichedTextInput
          ref={inputRef}
          // This native view is not a `View`, so `aria-label` does not reach it.
          accessibilityLabel={label}
          defaultValue={defaultValue}
          placeholder={placeholder}
          placeholderTextColor={mutedColor}
          cursorColor={accentColor}
          selectionColor={selectionColor}
          scrollEnabled={false}
          linkRegex={null}
          mentionIndicators={[]}
          style={{ ...textStyle, ...INPUT_STYLE }}
          htmlStyle={htmlStyle}
          // Otherwise the scroll view takes the tap and closes the previous field's keyboard.
          onStartShouldSetResponder={() => true}
          onFocus={handleFocus}
          onBlur={() => setHasFocus(false)}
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
