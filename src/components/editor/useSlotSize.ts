import { useWindowDimensions } from "react-native"

import { useContentWidth } from "@/lib/theme/layout"

const MAX_LARGE_SLOT_COUNT = 6
// In points. SLOT_GAP is equal to the class `gap-3`.
const SLOT_GAP = 12
const MAX_LARGE_FACE_WIDTH = 104
const COMPACT_FACE_WIDTH = 40
const MIN_COMPACT_SLOT_WIDTH = 150

export type SlotSize = { variant: "large" | "compact"; width: number; faceWidth: number }

/** A small spread shows three faces a row. A larger one lists small faces beside their labels. */
export function useSlotSize(slotCount: number): SlotSize {
  const contentWidth = useContentWidth()
  const { fontScale } = useWindowDimensions()

  if (slotCount <= MAX_LARGE_SLOT_COUNT && fontScale <= 1.2) {
    const width = Math.floor((contentWidth - 2 * SLOT_GAP) / 3)
    return { variant: "large", width, faceWidth: Math.min(width, MAX_LARGE_FACE_WIDTH) }
  }
  const halfWidth = Math.floor((contentWidth - SLOT_GAP) / 2)
  const width = halfWidth >= MIN_COMPACT_SLOT_WIDTH * fontScale ? halfWidth : contentWidth
  return { variant: "compact", width, faceWidth: COMPACT_FACE_WIDTH }
}
