import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { KeyboardOff } from "@/lib/theme/icons"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { IconButton } from "../IconButton"
import { FormatButtons } from "./FormatButtons"
import type { RichTextControls } from "./useRichTextControls"

type FormatToolbarProps = { controls: RichTextControls }

/** A screen's footer while its RichTextField has the focus, so that no text scrolls it away. */
export function FormatToolbar({ controls }: FormatToolbarProps) {
  const { t } = useTranslation()
  const { formatState, toggleFormat, setHasFocus } = controls

  return (
    <View className="flex-row justify-between border-t border-border px-3">
      <FormatButtons state={formatState} onToggle={toggleFormat} onFocusChange={setHasFocus} />
      <IconButton
        icon={KeyboardOff}
        tone="muted"
        label={t("editor.hideKeyboard")}
        onPress={dismissKeyboard}
      />
    </View>
  )
}
