import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import type { OnChangeStateEvent } from "react-native-enriched-html"

import { Bold, Italic, List, ListOrdered, Quote } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Icon } from "../Icon"

const FORMATS = [
  { name: "bold", icon: Bold, command: "toggleBold" },
  { name: "italic", icon: Italic, command: "toggleItalic" },
  { name: "unorderedList", icon: List, command: "toggleUnorderedList" },
  { name: "orderedList", icon: ListOrdered, command: "toggleOrderedList" },
  { name: "blockQuote", icon: Quote, command: "toggleBlockQuote" },
] as const

export type FormatCommand = (typeof FORMATS)[number]["command"]

type FormatButtonsProps = {
  state: OnChangeStateEvent | null
  onToggle: (command: FormatCommand) => void
  onFocusChange?: (hasFocus: boolean) => void
}

export function FormatButtons({ state, onToggle, onFocusChange }: FormatButtonsProps) {
  const { t } = useTranslation()

  return (
    <View className="flex-row">
      {FORMATS.map(({ name, icon, command }) => {
        const isActive = state?.[name].isActive ?? false
        return (
          <Pressable
            key={name}
            role="switch"
            aria-label={t(`editor.formats.${name}`)}
            aria-checked={isActive}
            onPress={() => onToggle(command)}
            onFocus={() => onFocusChange?.(true)}
            onBlur={() => onFocusChange?.(false)}
            className="size-11 items-center justify-center active:opacity-60"
          >
            <View className={mergeClassNames("rounded-[10px] p-[7px]", isActive && "bg-primary")}>
              <Icon icon={icon} tone={isActive ? "onPrimary" : "muted"} size={18} />
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
