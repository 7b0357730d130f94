import { chunk } from "es-toolkit/array/chunk"
import { round } from "es-toolkit/math/round"

import type { ResolvedDrawnCard, ResolvedReading } from "@/lib/records/collection"
import { computeGeometry, type SpreadGeometry } from "@/lib/spreads/geometry"
import type { Box } from "@/lib/spreads/labelGeometry"
import { arrangeCards, extractSpread } from "@/lib/spreads/readingLayout"
import { joinLabels } from "@/lib/utils/text"

import { renderFaceReference } from "./faces"
import { markup, type Markup } from "./markup"
import type { TemplateContext } from "./types"

/** In CSS pixels. `fontSize` is equal to that of the class `position`. */
const NARROW_DIAGRAM = { width: 310, maxHeight: 400, maxCardWidth: 76, fontSize: 9.5 }
const WIDE_DIAGRAM = { ...NARROW_DIAGRAM, width: 460, maxHeight: 480 }
const MIN_NARROW_CARD_WIDTH = 48
const EXTRA_CARD_WIDTH = 30
const LEGEND_ROW_HEIGHT = 30
const LEGEND_COLUMN_COUNT = 3

/** Returns blocks, between which a page may break. */
export function renderSpread(content: ResolvedReading, context: TemplateContext): Markup[] {
  const { layout } = extractSpread(content, context.t)
  const { cards } = arrangeCards(content, context.t)
  const [firstCard] = cards
  if (!firstCard) return []
  if (layout.length === 1 && cards.length === 1) return renderSingleCard(firstCard, context)

  const entries = cards.map(card => renderLegendEntry(card, card.order >= layout.length, context))
  const hasNotes = cards.some(card => card.note)
  const narrowGeometry = computeGeometry(layout, NARROW_DIAGRAM)
  const isLegendBeside =
    !hasNotes &&
    narrowGeometry.cardWidth >= MIN_NARROW_CARD_WIDTH &&
    narrowGeometry.height >= entries.length * LEGEND_ROW_HEIGHT
  if (isLegendBeside) {
    return [
      markup`<div class="spread">${renderDiagram(narrowGeometry, cards, context)}<div class="legend">${entries}</div></div>`,
    ]
  }

  const diagram = renderDiagram(computeGeometry(layout, WIDE_DIAGRAM), cards, context)
  const legendRows = chunk(entries, hasNotes ? 1 : LEGEND_COLUMN_COUNT).map(
    row =>
      markup`<div class="unbreakable legend legend-row ${!hasNotes && "columns"}">${row}</div>`,
  )
  return [markup`<div class="spread">${diagram}</div>`, ...legendRows]
}

function renderSingleCard(card: ResolvedDrawnCard, context: TemplateContext): Markup[] {
  const width = NARROW_DIAGRAM.maxCardWidth
  return [
    markup`<div class="margin-card"><figure style="width: ${width}px">
      ${renderFace(card, width, context)}<figcaption>${renderCaption(card, context)}</figcaption>
    </figure></div>`,
    markup`${card.note && markup`<div class="text">${renderNote(card.note)}</div>`}`,
  ]
}

function renderDiagram(
  geometry: SpreadGeometry,
  cards: ResolvedDrawnCard[],
  context: TemplateContext,
): Markup {
  const positions = geometry.positions.map(({ box, cardWidth, isSideways, label }, order) => {
    const card = cards.find(other => other.order === order)
    return markup`<div class="slot ${isSideways && "sideways"} ${!card && "empty"}" style="${formatBox(box)}">
      ${card && markup`${renderFace(card, cardWidth, context)}${renderNumber(card)}`}
    </div>${label && markup`<p class="position" style="${formatBox(label.box)}">${label.text}</p>`}`
  })
  return markup`<div class="diagram" style="${formatBox({ ...geometry, left: 0, top: 0 })}">${positions}</div>`
}

/** An extra card is not in the diagram, so its entry shows its face in place of a number. */
function renderLegendEntry(
  card: ResolvedDrawnCard,
  isExtra: boolean,
  context: TemplateContext,
): Markup {
  return markup`<figure>
    ${isExtra ? renderFace(card, EXTRA_CARD_WIDTH, context) : renderNumber(card)}
    <figcaption>${renderCaption(card, context)}${card.note && renderNote(card.note)}</figcaption>
  </figure>`
}

/** The name is in the caption, where it is larger and never shortened. */
function renderFace(card: ResolvedDrawnCard, width: number, context: TemplateContext): Markup {
  return renderFaceReference(card, { width: round(width, 1), isLabelHidden: true }, context)
}

function renderNumber(card: ResolvedDrawnCard): Markup {
  return markup`<b class="number">${card.order + 1}</b>`
}

function renderCaption(card: ResolvedDrawnCard, { t }: TemplateContext): Markup {
  const details = joinLabels([card.reversed && t("reading.reversed"), card.secondDeckName])
  return markup`${card.position && markup`<p class="position">${card.position}</p>`}
    <p class="card-name">${card.name}</p>
    ${details && markup`<p class="details">${details}</p>`}`
}

function renderNote(note: string): Markup {
  return markup`<p class="card-note" dir="auto">${note}</p>`
}

function formatBox({ left, top, width, height }: Box): string {
  return Object.entries({ left, top, width, height })
    .map(([property, length]) => `${property}: ${round(length, 1)}px`)
    .join("; ")
}
