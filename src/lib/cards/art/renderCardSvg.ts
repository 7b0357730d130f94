import type { ColorToken } from "@/lib/theme/tokens"
import { escapeHtml } from "@/lib/utils/richText"

import type { CardSystem } from "../catalog/cardKeys"
import { buildCardArt, buildPhotoOverlayArt, type CardArt } from "./cardArt"
import type { FaceCard } from "./cardDesign"
import { buildCardLabels, type CardLabel } from "./cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  getCardHeight,
  getFaceDetail,
  type FaceDetail,
} from "./drawing/geometry"

const CARD_SIZE = `width="${CARD_WIDTH}" height="${CARD_HEIGHT}"`

type CardSvgOptions = {
  /** In CSS pixels. It selects the level of detail, as in the app. */
  width: number
  getColor: (token: ColorToken) => string
  cardSystem?: CardSystem | null
  isLabelHidden?: boolean
}

function renderPaths({ hue, paths }: CardArt, getColor: CardSvgOptions["getColor"]): string {
  const colors = { gold: getColor("gold"), edge: getColor(`${hue}-edge`) }
  return paths
    .map(
      ({ d, transform, color, fillOpacity, strokeOpacity, strokeWidth }) =>
        `<path d="${d}" transform="${transform}" fill="${colors[color]}" fill-opacity="${fillOpacity}"
    stroke="${colors[color]}" stroke-opacity="${strokeOpacity}" stroke-width="${strokeWidth}"/>`,
    )
    .join("")
}

function renderLabel({ text, centerY, fontSize }: CardLabel, color: string): string {
  return `<text x="${CARD_WIDTH / 2}" y="${centerY}" font-size="${fontSize}" fill="${color}"
    text-anchor="middle" dominant-baseline="central">${escapeHtml(text)}</text>`
}

function renderArt(
  card: FaceCard,
  detail: FaceDetail,
  { getColor, cardSystem = null }: CardSvgOptions,
): string {
  const art = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, cardSystem) : []
  const { cx, cy, r } = CARD_GRADIENT

  return `<radialGradient id="card-${art.hue}" cx="${cx}" cy="${cy}" r="${r}" gradientUnits="userSpaceOnUse">
      <stop offset="0" stop-color="${getColor(`${art.hue}-center`)}"/>
      <stop offset="1" stop-color="${getColor(`${art.hue}-edge`)}"/>
    </radialGradient>
    <rect ${CARD_SIZE} rx="${CARD_RADIUS}" fill="url(#card-${art.hue})"/>
    ${renderPaths(art, getColor)}
    ${labels.map(label => renderLabel(label, getColor(label.color))).join("")}`
}

/** The outline separates a card with a white border from the paper. */
function renderPhoto(card: FaceCard, detail: FaceDetail, { getColor }: CardSvgOptions): string {
  const transform = `rotate(${card.reversed ? 180 : 0} ${CARD_WIDTH / 2} ${CARD_HEIGHT / 2})`
  return `<use href="#photo-${card.photoId}" transform="${transform}"/>
    <rect ${CARD_SIZE} rx="${CARD_RADIUS}" fill="none" stroke="${getColor("print-rule")}"/>
    ${renderPaths(buildPhotoOverlayArt(card, detail), getColor)}`
}

/**
 * A face as inline SVG for an HTML document. Its text inherits the surrounding font family. If
 * `card` has a `photoId`, the document must include that photo in `renderCardPhotoDefinitions`.
 */
export function renderCardSvg(card: FaceCard, options: CardSvgOptions): string {
  const { width, isLabelHidden } = options
  const renderContent = card.photoId ? renderPhoto : renderArt

  return `<svg width="${width}" height="${getCardHeight(width)}"
    viewBox="0 0 ${CARD_WIDTH} ${CARD_HEIGHT}" stroke-linecap="round" stroke-linejoin="round">
    ${renderContent(card, getFaceDetail(width, isLabelHidden), options)}
  </svg>`
}

/** An invisible element that holds each photo once, however many faces show it. */
export function renderCardPhotoDefinitions(photosById: Map<string, { dataUri: string }>): string {
  const images = [...photosById].map(
    ([photoId, { dataUri }]) => `<image id="photo-${photoId}" href="${dataUri}" ${CARD_SIZE}
      preserveAspectRatio="xMidYMid slice" clip-path="url(#card-outline)"/>`,
  )
  // `display: none` would disable the clip path.
  return `<svg width="0" height="0" style="position: absolute"><defs>
    <clipPath id="card-outline"><rect ${CARD_SIZE} rx="${CARD_RADIUS}"/></clipPath>
    ${images.join("")}
  </defs></svg>`
}
