import {
  CARD_HEIGHT,
  CARD_WIDTH,
  getCardHeight,
  getFaceDetail,
} from "@/lib/cards/art/drawing/geometry"
import { renderCardSvg, type SvgCard } from "@/lib/cards/art/renderCardSvg"

import { markup, type Markup } from "./markup"
import type { TemplateContext } from "./types"

/** `width` is in CSS pixels, and selects the level of detail as in the app. */
type FaceOptions = { width: number; isLabelHidden?: boolean }

/** Adds the face to `context.faces`. A card whose photo is not embedded gets its generated art. */
export function renderFaceReference(
  card: SvgCard,
  { width, isLabelHidden }: FaceOptions,
  { faces, photosById, getColor }: TemplateContext,
): Markup {
  const detail = getFaceDetail(width, isLabelHidden)
  const key = JSON.stringify([card.cardKey, card.name, card.reversed, card.photoId, detail])
  let face = faces.get(key)
  if (!face) {
    const photoUri = card.photoId ? photosById.get(card.photoId)?.dataUri : undefined
    face = { id: `face-${faces.size}`, html: renderCardSvg(card, { detail, getColor, photoUri }) }
    faces.set(key, face)
  }
  return markup`<svg width="${width}" height="${getCardHeight(width)}" viewBox="0 0 ${CARD_WIDTH} ${CARD_HEIGHT}"><use href="#${face.id}"/></svg>`
}

/** An invisible element that holds each referenced face once. */
export function renderFaceDefinitions({ faces }: TemplateContext): Markup {
  const definitions = [...faces.values()].map(face => markup`<g id="${face.id}">${face}</g>`)
  // `display: none` would disable the gradients and the clip path.
  return markup`<svg width="0" height="0" style="position: absolute"><defs>${definitions}</defs></svg>`
}
