import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { formatCardLabel } from "@/lib/cardPicker/labels"
import { joinLabels } from "@/lib/readings/labels"

import type { SpreadCard } from "./spread/useSpreadCards"

type DrawnCardRowProps = { card: SpreadCard; hasNumber: boolean; tag?: ReactNode }

export function DrawnCardRow({ card, hasNumber, tag }: DrawnCardRowProps) {
  const { t } = useTranslation()
  const { number, position } = card
  const numberedPosition = position
    ? joinLabels([String(number), position])
    : t("reading.cardNumber", { number })
  const caption = hasNumber ? numberedPosition : position

  return (
    <Pressable
      role="button"
      onPress={card.openHistory}
      className="flex-row items-center gap-3.5 py-2 active:opacity-60"
    >
      <CardFace name={card.name} cardKey={card.cardKey} reversed={card.reversed} width={36} />
      {/* The tag wraps below the name when both do not fit in one row. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          {Boolean(caption) && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
          <Text variant="subheading">{formatCardLabel(card, t)}</Text>
          {card.secondDeckName !== null && (
            <Text variant="bodySmall" tone="muted">
              {card.secondDeckName}
            </Text>
          )}
        </View>
        {tag}
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Pressable>
  )
}
