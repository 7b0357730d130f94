import type { ColorToken } from "@/lib/theme/tokens"
import { escapeHtml } from "@/lib/utils/richText"

import { buildCardArt, buildPhotoOverlayArt, type CardArt } from "./cardArt"
import type { FaceCard } from "./cardDesign"
import { buildCardLabels, type CardLabel } from "./cardLabels"
import {
  CARD_GRADIENT,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  type FaceDetail,
} from "./drawing/geometry"
import type { CardSystem } from "../catalog/cardKeys"

const CARD_SIZE = `width="${CARD_WIDTH}" height="${CARD_HEIGHT}"`

export type SvgCard = FaceCard & { cardSystem?: CardSystem | null }

type CardSvgOptions = {
  detail: FaceDetail
  getColor: (token: ColorToken) => string
  /** Replaces the generated art. */
  photoUri?: string
}

function renderPaths(
  { hue, origin, paths }: CardArt,
  getColor: CardSvgOptions["getColor"],
): string {
  const colors = { gold: getColor("gold"), edge: getColor(`${hue}-edge`), none: "none" }
  const elements = paths.map(
    ({ d, transform = [1, 0, 0, 1, 0, 0], ...paint }) =>
      `<path d="${d}" transform="matrix(${transform.join(" ")})"
    fill="${colors[paint.fill ?? "none"]}" fill-opacity="${paint.fillOpacity ?? 1}"
    stroke="${colors[paint.stroke ?? "none"]}" stroke-opacity="${paint.strokeOpacity ?? 1}"
    stroke-width="${paint.strokeWidth ?? 0}"/>`,
  )
  return `<g transform="translate(${origin.join(" ")})">${elements.join("")}</g>`
}

function renderLabel({ text, centerY, fontSize }: CardLabel, color: string): string {
  return `<text x="${CARD_WIDTH / 2}" y="${centerY}" font-size="${fontSize}" fill="${color}"
    text-anchor="middle" dominant-baseline="central">${escapeHtml(text)}</text>`
}

function renderArt(card: SvgCard, { detail, getColor }: CardSvgOptions): string {
  const art = buildCardArt(card, detail)
  const labels = detail === "labelled" ? buildCardLabels(card, card.cardSystem ?? null) : []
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
function renderPhoto(card: FaceCard, { detail, getColor, photoUri }: CardSvgOptions): string {
  const transform = `rotate(${card.reversed ? 180 : 0} ${CARD_WIDTH / 2} ${CARD_HEIGHT / 2})`
  return `<clipPath id="card-outline"><rect ${CARD_SIZE} rx="${CARD_RADIUS}"/></clipPath>
    <image href="${photoUri}" ${CARD_SIZE} transform="${transform}"
      preserveAspectRatio="xMidYMid slice" clip-path="url(#card-outline)"/>
    <rect ${CARD_SIZE} rx="${CARD_RADIUS}" fill="none" stroke="${getColor("print-rule")}"/>
    ${renderPaths(buildPhotoOverlayArt(card, detail), getColor)}`
}

/** An SVG group of `CARD_WIDTH` by `CARD_HEIGHT`. Its text inherits the surrounding font family. */
export function renderCardSvg(card: SvgCard, options: CardSvgOptions): string {
  const renderContent = options.photoUri ? renderPhoto : renderArt
  return `<g stroke-linecap="round" stroke-linejoin="round">${renderContent(card, options)}</g>`
}
