import { chunk } from "es-toolkit/array/chunk"

import { getCardHeight } from "@/lib/cards/art/drawing/geometry"
import { renderCardSvg } from "@/lib/cards/art/renderCardSvg"
import type { ResolvedReading } from "@/lib/records/collection"
import { CELTIC_CROSS_SLOTS, getCelticCrossSize } from "@/lib/spreads/celticCross"
import {
  numberCards,
  type NumberedCard,
  getGridColumnCount,
  getSpreadLayout,
} from "@/lib/spreads/spreadLayout"
import { joinLabels } from "@/lib/utils/text"

import { markup, type Markup } from "./markup"
import type { TemplateContext } from "./types"

/** In CSS pixels. */
const CARD_WIDTHS = { single: 76, row: 80, grid: 80, tableau: 56, celticCross: 58 }
/** A Lenormand Grand Tableau is read by each card's neighbours, so it keeps its rows. */
const TABLEAU = { cardCount: 36, columnCount: 9 }

/** Returns blocks, between which a page may break. */
export function renderSpread(content: ResolvedReading, context: TemplateContext): Markup[] {
  const cards = numberCards(content)
  const layout = getSpreadLayout(content)
  if (cards.length === 0) return []

  if (layout === "celticCross") {
    const slotCards = cards.filter(card => card.number <= CELTIC_CROSS_SLOTS.length)
    const extraCards = cards.filter(card => card.number > CELTIC_CROSS_SLOTS.length)
    return [renderCelticCross(slotCards, context), ...renderRows(extraCards, "grid", context)]
  }
  if (cards.length === TABLEAU.cardCount) return renderRows(cards, "tableau", context)
  if (cards.length > 1) return renderRows(cards, layout, context)
  return cards.map(
    card =>
      markup`<div class="margin-card">${renderFigure(card, CARD_WIDTHS.single, context)}</div>`,
  )
}

function renderRows(
  cards: NumberedCard[],
  layout: "row" | "grid" | "tableau",
  context: TemplateContext,
): Markup[] {
  const columnCount = layout === "tableau" ? TABLEAU.columnCount : getGridColumnCount(cards.length)
  return chunk(cards, columnCount).map(rowCards => {
    const figures = rowCards.map(card => renderFigure(card, CARD_WIDTHS[layout], context))
    return markup`<div class="unbreakable card-row ${layout}"><div>${figures}</div></div>`
  })
}

function renderCelticCross(cards: NumberedCard[], context: TemplateContext): Markup {
  const cardWidth = CARD_WIDTHS.celticCross
  const { width, height } = getCelticCrossSize(cardWidth)
  const slots = CELTIC_CROSS_SLOTS.map(({ x, y, isCrossing }, index) => {
    const card = cards.find(({ number }) => number === index + 1)
    return markup`<div class="slot ${isCrossing && "crossing"}" style="left: ${x * cardWidth}px;
      top: ${y * cardWidth}px; width: ${cardWidth}px; height: ${getCardHeight(cardWidth)}px">
      ${card ? markup`${renderFace(card, cardWidth, context)}<b class="number">${card.number}</b>` : markup`<div class="empty"></div>`}
    </div>`
  })
  const legendItems = cards.map(
    card =>
      markup`<figure><b class="number">${card.number}</b>${renderCaption(card, context)}</figure>`,
  )

  return markup`<div class="celtic-cross">
    <div class="slots" style="width: ${width}px; height: ${height}px">${slots}</div>
    <div class="legend">${legendItems}</div>
  </div>`
}

function renderFigure(card: NumberedCard, width: number, context: TemplateContext): Markup {
  return markup`<figure style="width: ${width}px">
    ${renderFace(card, width, context)}${renderCaption(card, context)}
  </figure>`
}

/** The name is in the caption, where it is larger and never shortened. */
function renderFace(card: NumberedCard, width: number, { getColor }: TemplateContext): Markup {
  return { html: renderCardSvg(card, { width, getColor, isLabelHidden: true }) }
}

function renderCaption(card: NumberedCard, { t }: TemplateContext): Markup {
  const details = joinLabels([card.reversed && t("reading.reversed"), card.secondDeckName])
  return markup`<figcaption>
    ${card.position && markup`<p class="position">${card.position}</p>`}
    <p class="card-name">${card.name}</p>
    ${details && markup`<p class="details">${details}</p>`}
  </figcaption>`
}
