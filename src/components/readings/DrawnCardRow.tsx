import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { formatCardLabel, formatKeywords } from "@/lib/editor/cardPicker/labels"
import { useLanguage } from "@/lib/i18n/i18n"
import type { ResolvedDrawnCard } from "@/lib/records/collection"
import type { DrawOrdinal } from "@/lib/statistics/types"
import { ChevronRight } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { capitalizeText, createExcerpt, joinLabels } from "@/lib/utils/text"

import { DrawOrdinalTag } from "./DrawOrdinalTag"

const MEANING_EXCERPT_LENGTH = 70

type DrawnCardRowProps = {
  card: ResolvedDrawnCard
  /** A card whose `order` is not below this is an extra card. */
  positionCount: number
  drawOrdinal?: DrawOrdinal
  ownMeaning?: string
  onPress: (order: number) => void
}

export function DrawnCardRow({
  card,
  positionCount,
  drawOrdinal,
  ownMeaning,
  onPress,
}: DrawnCardRowProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { order, position, note } = card
  // The user's own words replace the catalog's keywords.
  const meaning = ownMeaning
    ? createExcerpt(ownMeaning, MEANING_EXCERPT_LENGTH)
    : capitalizeText(formatKeywords(card, language))
  const details = joinLabels([card.secondDeckName, !note && meaning])

  function getCaption() {
    if (order >= positionCount) return position ?? t("editor.extraCards.title")
    if (positionCount === 1) return position
    const number = order + 1
    return position ? joinLabels([String(number), position]) : t("reading.cardNumber", { number })
  }

  const caption = getCaption()

  return (
    <Pressable
      role="button"
      onPress={() => onPress(order)}
      className={mergeClassNames(
        "flex-row gap-3.5 py-2 active:opacity-60",
        !note && "items-center",
      )}
    >
      <CardFace {...card} width={42} />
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
        {Boolean(note) && <Text className="pt-0.5">{note}</Text>}
      </View>
      <View className="h-17 justify-center">
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </View>
    </Pressable>
  )
}
