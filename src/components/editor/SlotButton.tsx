import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { CardFlip } from "@/components/cards/CardFlip"
import { EmptyCardSlot } from "@/components/cards/EmptyCardSlot"
import { Text } from "@/components/ui/Text"
import { formatCardLabel } from "@/lib/cardPicker/labels"
import type { Deck } from "@/lib/decks/schema"
import { getSlotLabel } from "@/lib/editor/positions"
import type { CardSlot } from "@/lib/editor/schema"
import { joinLabels } from "@/lib/readings/labels"

import type { SlotSize } from "./useSlotSize"

const VARIANT_CLASSES = {
  large: "items-center gap-2",
  compact: "flex-row items-center gap-2.5",
}

type SlotButtonProps = {
  slot: CardSlot
  index: number
  size: SlotSize
  /** The deck that the slot's card comes from. */
  deck: Deck | undefined
  onPress: () => void
}

export function SlotButton({ slot, index, size, deck, onPress }: SlotButtonProps) {
  const { t } = useTranslation()
  const { card, position } = slot
  const title = getSlotLabel(slot, index, t)
  const cardLabel = card ? formatCardLabel(card, t) : t("editor.slots.choose")
  const secondDeckName = card?.deckId && deck ? deck.content.name : null
  const caption = card
    ? joinLabels([position, card.reversed && t("reading.reversed"), secondDeckName])
    : position || cardLabel

  return (
    <View style={{ width: size.width }}>
      <View aria-hidden className={VARIANT_CLASSES[size.variant]}>
        {card ? (
          <CardFlip key={card.name}>
            <CardFace {...card} width={size.faceWidth} cardSystem={deck?.content.cardSystem} />
          </CardFlip>
        ) : (
          <EmptyCardSlot width={size.faceWidth} />
        )}
        {size.variant === "large" && caption !== "" && (
          <Text variant="caption" tone="muted" className="-mx-1.5 self-stretch text-center">
            {caption}
          </Text>
        )}
        {size.variant === "compact" && (
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              {joinLabels([position && String(index + 1), title, secondDeckName])}
            </Text>
            {card && <Text variant="label">{cardLabel}</Text>}
          </View>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={[title, cardLabel, secondDeckName].filter(Boolean).join(", ")}
        onPress={() => onPress()}
        className="absolute inset-0 active:bg-background/35"
      />
    </View>
  )
}
