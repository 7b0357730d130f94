import type { ColorToken } from "@/lib/theme/tokens"
import { escapeHtml } from "@/lib/utils/richText"

import type { CardSystem } from "../catalog/cardKeys"
import { buildCardArt, type ArtPath } from "./cardArt"
import type { FaceCard } from "./cardDesign"
import { buildCardLabels, type CardLabel } from "./cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  getCardHeight,
  getFaceDetail,
} from "./drawing/geometry"

type CardSvgOptions = {
  /** In CSS pixels. It selects the level of detail, as in the app. */
  width: number
  getColor: (token: ColorToken) => string
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
}

function renderPath(
  { d, transform, fillOpacity, strokeOpacity, strokeWidth }: ArtPath,
  color: string,
): string {
  return `<path d="${d}" transform="${transform}" fill="${color}" fill-opacity="${fillOpacity}"
    stroke="${color}" stroke-opacity="${strokeOpacity}" stroke-width="${strokeWidth}"/>`
}

function renderLabel({ text, centerY, fontSize }: CardLabel, color: string): string {
  return `<text x="${CARD_WIDTH / 2}" y="${centerY}" font-size="${fontSize}" fill="${color}"
    text-anchor="middle" dominant-baseline="central">${escapeHtml(text)}</text>`
}

/** A face as inline SVG for an HTML document. Its text inherits the surrounding font family. */
export function renderCardSvg(
  card: FaceCard,
  { width, getColor, cardSystem = null, isLabelHidden }: CardSvgOptions,
): string {
  const detail = getFaceDetail(width, isLabelHidden)
  const { hue, paths } = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []
  const colors = { gold: getColor("gold"), edge: getColor(`${hue}-edge`) }
  const { cx, cy, r } = CARD_GRADIENT

  return `<svg width="${width}" height="${getCardHeight(width)}"
    viewBox="0 0 ${CARD_WIDTH} ${CARD_HEIGHT}" stroke-linecap="round" stroke-linejoin="round">
    <radialGradient id="card-${hue}" cx="${cx}" cy="${cy}" r="${r}" gradientUnits="userSpaceOnUse">
      <stop offset="0" stop-color="${getColor(`${hue}-center`)}"/>
      <stop offset="1" stop-color="${colors.edge}"/>
    </radialGradient>
    <rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" rx="${CARD_RADIUS}" fill="url(#card-${hue})"/>
    ${paths.map(path => renderPath(path, colors[path.color])).join("")}
    ${labels.map(label => renderLabel(label, getColor(label.color))).join("")}
  </svg>`
}
