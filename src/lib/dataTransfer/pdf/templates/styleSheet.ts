import type { ColorToken } from "@/lib/theme/tokens"

import type { Markup } from "./markup"
import type { EmbeddedFont, TemplateContext } from "./types"

// WKWebView prints no page margin box or column, and ignores `break-after: avoid`, so blocks stay
// together through `break-inside` alone. Its page is about 616 CSS pixels wide and Android's 657,
// so no size depends on the page's.

const COLOR_TOKENS: ColorToken[] = [
  "print-paper",
  "print-ink",
  "print-ink-muted",
  "print-accent",
  "print-rule",
  "gold",
  "on-gold",
  "on-hero",
  "moon-outline",
]

const BASE_RULES = `
* { box-sizing: border-box; margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100% }
body { font: 400 13px/21px Inter, sans-serif; background: var(--print-paper); color: var(--print-ink); overflow-wrap: anywhere; orphans: 2; widows: 2 }
svg, img { display: block }
b { font-weight: 600 }
.unbreakable { break-inside: avoid }
.overline { font: 600 9.5px/21px Inter, sans-serif; letter-spacing: 0.16em; text-transform: uppercase; color: var(--print-accent) }
.moon { flex: none; width: 12px; height: 12px }
.moon-row { display: flex; justify-content: center; gap: 10px }`

const COVER_RULES = `
.cover { position: relative; break-inside: avoid }
.cover-background { width: 100% }
.cover-content { position: absolute; inset: 9% 10%; display: flex; flex-direction: column; justify-content: space-between; text-align: center }
.cover .moon { width: 20px; height: 20px }
.cover .moon-row { gap: 16px }
.cover .overline { font-size: 12px; letter-spacing: 0.22em; color: var(--gold) }
h1 { margin: 12px 0; font: 500 60px/1.12 Fraunces, serif; color: var(--on-hero) }
.period { font: italic 400 26px/1.3 Fraunces, serif; color: var(--gold) }
.card-fan { display: grid; justify-content: center; padding-bottom: 48px }
.card-fan svg { grid-area: 1 / 1; font-family: Fraunces, serif }
.card-fan svg:nth-child(1) { z-index: 1 }
.card-fan svg:nth-child(2) { transform: translate(-140px, 20px) rotate(-10deg) scale(0.9) }
.card-fan svg:nth-child(3) { transform: translate(140px, 20px) rotate(10deg) scale(0.9) }`

const MONTH_RULES = `
.cover + .month { break-before: page }
.month + .month { margin-top: 36px }
.page-header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; margin-bottom: 18px; padding-bottom: 8px; border-bottom: 1px solid var(--moon-outline) }
h2 { font: 500 34px/42px Fraunces, serif; text-transform: capitalize }
.days { display: flex; justify-content: space-between; width: 100%; margin-top: 6px; font-size: 8.5px; line-height: 17px; color: var(--print-ink-muted); text-align: center }
.days > * { width: 17px; border-radius: 50% }
.days b { background: var(--gold); color: var(--on-gold) }`

// The date and a single card occupy a margin column of 100 pixels, 32 pixels from the text.
const READING_RULES = `
article { break-inside: avoid }
article::after { content: ""; display: block; clear: both }
article + article { margin-top: 18px; padding-top: 18px; border-top: 1px solid var(--print-rule) }
.reading-header { display: flex; gap: 32px; padding-bottom: 2px }
.date { flex: none; width: 100px; font-size: 10px; line-height: 16px; color: var(--print-ink-muted); text-align: center }
.date b { display: block; font: 500 32px/50px Fraunces, serif; color: var(--print-accent) }
.caption { display: flex; align-items: center; gap: 6px; font-size: 10.5px; line-height: 16px; color: var(--print-ink-muted) }
h3 { margin: 4px 0 3px; font: 500 21px/27px Fraunces, serif }
.favorite { display: inline; width: 15px; height: 15px; margin-left: 8px; fill: var(--gold); stroke: var(--moon-outline) }
.tags { display: flex; flex-wrap: wrap; gap: 0 10px; margin-top: 2px; font-size: 10.5px; line-height: 16px; color: var(--print-accent) }
h3.long { font-size: 16px; line-height: 22px }
.text, .spread, .photo-row { margin: 12px 0 0 132px }
.text > * + * { margin-top: 7px }
.text ul, .text ol { padding-left: 22px }
.text blockquote { padding-left: 14px; border-left: 2px solid var(--gold); font: italic 400 15px/22px Fraunces, serif }
.labelled h4 { display: inline; margin-right: 10px }
.labelled h4 + p { display: inline }
.photo-row { margin-top: 16px }
.photo-row + .photo-row { margin-top: 8px }
.photo-row > div { display: flex; gap: 8px }
.photo-row figure { min-width: 0 }
.photo-row img { width: 100%; border-radius: 4px }`

const SPREAD_RULES = `
.margin-card { float: left; padding: 12px 12px 0; break-inside: avoid }
.margin-card figcaption { margin: 7px -12px 0; text-align: center }
.position { font-size: 9.5px; line-height: 13px; color: var(--print-ink-muted) }
.card-name { font: 500 12px/16px Fraunces, serif }
.details { font: italic 400 11px/14px Fraunces, serif; color: var(--print-ink-muted) }
.number { flex: none; width: 18px; border-radius: 50%; background: var(--gold); font-size: 9.5px; line-height: 18px; color: var(--on-gold); text-align: center }
.card-note { white-space: pre-line }
.text > .card-note { font: italic 400 15px/22px Fraunces, serif }
.spread { display: flex; align-items: center; gap: 22px; padding: 8px 0 }
.diagram { position: relative; flex: none }
.diagram > * { position: absolute; text-align: center }
.slot { display: flex; align-items: center; justify-content: center }
.slot svg, .legend svg { flex: none }
.slot .number { position: absolute; top: -6px; left: -6px }
.slot.empty { border: 1px dashed var(--moon-outline); border-radius: 5px }
.sideways > svg { transform: rotate(-90deg) }
.sideways .number { inset: auto -6px -6px auto }
.legend-row { margin-left: 132px }
.legend-row.columns { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px }
.legend figure { display: flex; align-items: flex-start; gap: 10px; padding: 4px 0 }
.legend .card-name, .legend .details { display: inline }`

export function renderStyleSheet({ fonts, getColor, paperSize }: TemplateContext): Markup {
  const variables = COLOR_TOKENS.map(token => `--${token}: ${getColor(token)}`).join("; ")
  const pageRule = `@page { size: ${paperSize}; margin: 18mm }`
  const rules = [pageRule, BASE_RULES, COVER_RULES, MONTH_RULES, READING_RULES, SPREAD_RULES]
  const css = [...fonts.map(renderFontFace), `:root { ${variables} }`, ...rules].join("\n")
  return { html: `<style>${css}</style>` }
}

function renderFontFace({ family, weight, style, dataUri }: EmbeddedFont): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-style: ${style}; src: url(${dataUri}) }`
}
