import type { ResolvedReading } from "@/lib/records/collection"
import { STAR_FIELD_SIZE, STAR_LAYERS } from "@/lib/theme/starField"
import { getRecordedTime } from "@/lib/time/localTime"
import { joinLabels } from "@/lib/utils/text"

import { selectCoverCards } from "./coverCards"
import { renderFaceReference } from "./faces"
import { markup, type Markup } from "./markup"
import { renderMoonRow } from "./moon"
import type { TemplateContext } from "./types"

/** In CSS pixels. */
const CARD_WIDTH = 150
/** The printable areas in millimetres, less 3 in height, so that rounding cannot add a page. */
const COVER_SIZES = { a4: { width: 174, height: 258 }, letter: { width: 180, height: 240 } }

/** `partNumber` starts at 1, and is null if the book fits one PDF. */
export function renderCover(
  partNumber: number | null,
  contents: ResolvedReading[],
  context: TemplateContext,
): Markup {
  const { t, penName } = context
  const faces = selectCoverCards(contents).map(card =>
    renderFaceReference(card, { width: CARD_WIDTH }, context),
  )
  const period = joinLabels([
    formatYearRange(contents),
    partNumber !== null && t("exporting.part", { partNumber }),
  ])
  const readingCount = t("common.counts.readingCount", { count: contents.length })

  return markup`<section class="cover">
    ${renderBackground(context)}
    <div class="cover-content">
      ${renderMoonRow(context)}
      <div>
        <p class="overline">${t("exporting.book.title")}</p>
        <h1>${penName}</h1>
        <p class="period">${period}</p>
      </div>
      <div class="card-fan">${faces}</div>
      <p class="overline">${joinLabels([readingCount, "Duskleaf"])}</p>
    </div>
  </section>`
}

function formatYearRange(contents: ResolvedReading[]): string {
  const years = [...new Set(contents.map(content => getRecordedTime(content).year()))]
  return years.length > 1 ? `${years[0]} – ${years.at(-1)}` : years.join("")
}

function renderBackground({ getColor, paperSize }: TemplateContext): Markup {
  const { width, height } = COVER_SIZES[paperSize]
  const stars = STAR_LAYERS.map(
    ({ d, strokeOpacity, strokeWidth }) =>
      markup`<path d="${d}" stroke-opacity="${strokeOpacity * 2}" stroke-width="${strokeWidth / 2}"/>`,
  )
  const renderFrame = (inset: number, strokeWidth: number): Markup =>
    markup`<rect x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}"
      fill="none" stroke-width="${strokeWidth}"/>`

  return markup`<svg class="cover-background" viewBox="0 0 ${width} ${height}">
    <radialGradient id="cover-gradient" cy="0.6" r="0.7">
      <stop offset="0" stop-color="${getColor("hero-center")}"/>
      <stop offset="1" stop-color="${getColor("hero-edge")}"/>
    </radialGradient>
    <rect width="${width}" height="${height}" rx="3" fill="url(#cover-gradient)"/>
    <g stroke="${getColor("gold")}" stroke-linecap="round">
      <svg viewBox="0 0 ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}" preserveAspectRatio="xMidYMid slice">${stars}</svg>
      ${renderFrame(6, 0.4)}${renderFrame(7.6, 0.15)}
    </g>
  </svg>`
}
