import type { TFunction } from "i18next"

import type { DrawnCard, ReadingType } from "@/lib/records/schemas/reading"

import type { CardSlot } from "./schema"

const THREE_CARD_POSITIONS = ["past", "present", "future"] as const
const CELTIC_CROSS_POSITIONS = [
  "situation",
  "challenge",
  "root",
  "recentPast",
  "goal",
  "nearFuture",
  "self",
  "environment",
  "hopesAndFears",
  "result",
] as const

/** One label for each slot that `type` lays out. */
export function getTypePositions(type: ReadingType, t: TFunction): string[] {
  if (type !== "three" && type !== "celtic_cross") return [""]
  const keys = type === "three" ? THREE_CARD_POSITIONS : CELTIC_CROSS_POSITIONS
  return keys.map(key => t(`editor.positions.${key}`))
}

/** One label for each slot of a spread that repeats the layout of `cards`. */
export function getCardPositions(cards: DrawnCard[]): string[] {
  return cards.length > 0 ? cards.map(card => card.position ?? "") : [""]
}

export function getSlotLabel(slot: CardSlot | undefined, index: number, t: TFunction): string {
  return slot?.position || t("editor.slots.number", { number: index + 1 })
}
