import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import type { SpreadCard } from "@/components/spreads/useSpreadCards"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { formatCardLabel, formatKeywords } from "@/lib/editor/cardPicker/labels"
import { useLanguage } from "@/lib/i18n/i18n"
import type { DrawOrdinal } from "@/lib/statistics/types"
import { capitalizeText, joinLabels } from "@/lib/utils/text"

import { DrawOrdinalTag } from "./DrawOrdinalTag"

type DrawnCardRowProps = { card: SpreadCard; hasNumber: boolean; drawOrdinal?: DrawOrdinal }

export function DrawnCardRow({ card, hasNumber, drawOrdinal }: DrawnCardRowProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { number, position } = card
  const numberedPosition = position
    ? joinLabels([String(number), position])
    : t("reading.cardNumber", { number })
  const caption = hasNumber ? numberedPosition : position
  const details = joinLabels([card.secondDeckName, capitalizeText(formatKeywords(card, language))])

  return (
    <Pressable
      role="button"
      onPress={card.openHistory}
      className="flex-row items-center gap-3.5 py-2 active:opacity-60"
    >
      <CardFace name={card.name} cardKey={card.cardKey} reversed={card.reversed} width={42} />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center gap-x-2">
          {Boolean(caption) && (
            <Text variant="caption" tone="muted" className="shrink">
              {caption}
            </Text>
          )}
          {drawOrdinal && <DrawOrdinalTag {...drawOrdinal} />}
        </View>
        <Text variant="subheading">{formatCardLabel(card, t)}</Text>
        {details !== "" && (
          <Text variant="bodySmall" tone="muted">
            {details}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Pressable>
  )
}
