import { View } from "react-native"

import { getCardHeight, getCardRadius } from "@/lib/cards/art/drawing/geometry"

import { CardNumberBadge } from "./CardNumberBadge"
import { SpreadCardFace } from "./SpreadCardFace"
import type { SpreadCard } from "./useSpreadCards"

type CelticCrossSlotProps = {
  card: SpreadCard | undefined
  cardWidth: number
  left: number
  top: number
  /** Turns the card a quarter turn about its centre. */
  isCrossing: boolean
}

export function CelticCrossSlot({ card, cardWidth, left, top, isCrossing }: CelticCrossSlotProps) {
  const cardHeight = getCardHeight(cardWidth)
  const offset = (cardHeight - cardWidth) / 2
  const bounds = isCrossing
    ? { left: left - offset, top: top + offset, width: cardHeight, height: cardWidth }
    : { left, top, width: cardWidth, height: cardHeight }

  if (!card) {
    return (
      <View
        className="pointer-events-none absolute border border-dashed border-gold/35"
        style={[bounds, { borderRadius: getCardRadius(cardWidth) }]}
      />
    )
  }

  return (
    <View className="absolute items-center justify-center" style={bounds}>
      <View style={{ transform: [{ rotate: isCrossing ? "-90deg" : "0deg" }] }}>
        <SpreadCardFace card={card} width={cardWidth} />
      </View>
      <CardNumberBadge number={card.number} corner={isCrossing ? "bottomRight" : "topLeft"} />
    </View>
  )
}
