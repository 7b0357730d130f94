/** The face's view box. All art is measured in these card units. */
export const CARD_WIDTH = 100
export const CARD_HEIGHT = 164
export const CARD_RADIUS = 8
export const CARD_GRADIENT = { cx: 50, cy: 74, r: 92 }
/** The art fills this area on each side of its centre. */
export const ART_HALF_WIDTH = 42
export const ART_HALF_HEIGHT = 54

/** In points. */
const MIN_UNLABELLED_WIDTH = 56
const MIN_LABELLED_WIDTH = 84

export type FaceDetail = "reduced" | "unlabelled" | "labelled"

export function getCardHeight(width: number): number {
  return (width * CARD_HEIGHT) / CARD_WIDTH
}

export function getCardRadius(width: number): number {
  return (width * CARD_RADIUS) / CARD_WIDTH
}

export function getFaceDetail(width: number, isLabelHidden = false): FaceDetail {
  if (width < MIN_UNLABELLED_WIDTH) return "reduced"
  return width < MIN_LABELLED_WIDTH || isLabelHidden ? "unlabelled" : "labelled"
}
