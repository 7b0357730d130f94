import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { PickerCard } from "@/lib/editor/cardPicker/context"
import { ArrowDown } from "@/lib/theme/icons"

/** In points. */
export const ROW_FACE_WIDTH = 38

type CardChoiceRowProps = {
  card: PickerCard
  onSelect: (card: PickerCard) => void
  children: ReactNode
}

/** Selects `card`, or with its trailing button the same card reversed. */
export function CardChoiceRow({ card, onSelect, children }: CardChoiceRowProps) {
  const { t } = useTranslation()
  const reversedLabel = t("cardPicker.addReversed", { name: card.name })

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={() => onSelect(card)}
        className="flex-1 flex-row items-center gap-3.5 py-1.5 active:opacity-60"
      >
        {children}
      </Pressable>
      {!card.reversed && (
        <Pressable
          role="button"
          aria-label={reversedLabel}
          onPress={() => onSelect({ ...card, reversed: true })}
          className="min-h-11 min-w-11 items-center justify-center rounded-control bg-surface-muted px-2 py-1 active:opacity-60"
        >
          <Icon icon={ArrowDown} tone="accent" size={16} />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {t("reading.reversed")}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
