import { getCardHeight } from "@/lib/cards/art/drawing/geometry"

/** The top left corner of each upright card, in card widths: the cross, then the staff upwards. */
export const CELTIC_CROSS_SLOTS = [
  { x: 1.5, y: 2.7 },
  { x: 1.5, y: 2.7, isCrossing: true },
  { x: 1.5, y: 4.6 },
  { x: 0, y: 2.7 },
  { x: 1.5, y: 0.8 },
  { x: 3, y: 2.7 },
  { x: 4.5, y: 5.4 },
  { x: 4.5, y: 3.6 },
  { x: 4.5, y: 1.8 },
  { x: 4.5, y: 0 },
]
const MAX_SLOT_X = Math.max(...CELTIC_CROSS_SLOTS.map(slot => slot.x))
const MAX_SLOT_Y = Math.max(...CELTIC_CROSS_SLOTS.map(slot => slot.y))

export function getCelticCrossSize(cardWidth: number): { width: number; height: number } {
  return {
    width: (MAX_SLOT_X + 1) * cardWidth,
    height: MAX_SLOT_Y * cardWidth + getCardHeight(cardWidth),
  }
}
