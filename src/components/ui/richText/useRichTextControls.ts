import { useDeferredValue, useRef, useState, type RefObject } from "react"
import { Platform } from "react-native"
import type { EnrichedTextInputInstance, OnChangeStateEvent } from "react-native-enriched-html"
import { KeyboardController } from "react-native-keyboard-controller"

import type { FormatCommand } from "./FormatButtons"

export type RichTextControls = {
  inputRef: RefObject<EnrichedTextInputInstance | null>
  /** True while the input or its toolbar has the focus. */
  hasFocus: boolean
  formatState: OnChangeStateEvent | null
  setHasFocus: (hasFocus: boolean) => void
  setFormatState: (formatState: OnChangeStateEvent) => void
  toggleFormat: (command: FormatCommand) => void
  /** Resolves once the input has reported all of its text. */
  commitComposition: () => Promise<void>
}

/** The state that a RichTextField shares with its FormatToolbar, which is outside the scroll view. */
export function useRichTextControls(): RichTextControls {
  const inputRef = useRef<EnrichedTextInputInstance>(null)
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(null)
  const [hasFocusNow, setHasFocus] = useState(false)
  // Deferred, so that the toolbar stays mounted between the input's blur and a button's focus.
  const hasFocus = useDeferredValue(hasFocusNow)

  function toggleFormat(command: FormatCommand): void {
    // On Android, focus() collapses the selection that the command should apply to.
    if (!hasFocus) inputRef.current?.focus()
    inputRef.current?.[command]()
  }

  // On iOS the input reports no change while it has marked text, such as an IME composition or a
  // pending accent. Losing the focus commits that text.
  async function commitComposition(): Promise<void> {
    if (hasFocus && Platform.OS === "ios") await KeyboardController.dismiss({ animated: false })
  }

  return {
    inputRef,
    hasFocus,
    formatState,
    setHasFocus,
    setFormatState,
    toggleFormat,
    commitComposition,
  }
}
