import RotateCw from "lucide-react-native/icons/rotate-cw"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import type { CardChoice } from "@/lib/cards/parseCardEntry"

/** In points. */
export const ROW_FACE_WIDTH = 38

type CardChoiceRowProps = {
  card: CardChoice
  onSelect: (card: CardChoice) => void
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
        <IconButton
          icon={RotateCw}
          variant="filled"
          label={reversedLabel}
          onPress={() => onSelect({ ...card, reversed: true })}
        />
      )}
    </View>
  )
}
