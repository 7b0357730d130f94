import { getReadingTitle } from "@/lib/readings/labels"
import type { ResolvedReading } from "@/lib/records/collection"
import { joinLabels } from "@/lib/utils/text"

import { renderCover } from "./cover"
import { renderFaceDefinitions } from "./faces"
import { markup, type Markup } from "./markup"
import { renderMonths } from "./months"
import { renderMoonRow } from "./moon"
import { renderReading } from "./reading"
import { renderStyleSheet } from "./styleSheet"
import type { TemplateContext } from "./types"

export function renderPartDocument(
  partNumber: number | null,
  contents: ResolvedReading[],
  context: TemplateContext,
): string {
  const title = joinLabels([context.t("exporting.book.title"), context.penName])
  const body = markup`${renderCover(partNumber, contents, context)}${renderMonths(contents, context)}`
  return renderDocument(title, body, context)
}

export function renderReadingDocument(content: ResolvedReading, context: TemplateContext): string {
  const { t, penName } = context
  const header = markup`<header class="page-header">
    ${renderMoonRow(context)}
    <p class="overline">${t("exporting.book.attribution", { penName })}</p>
  </header>`
  const body = markup`<main>${renderReading(content, context, header)}</main>`
  return renderDocument(getReadingTitle(content, t), body, context)
}

function renderDocument(title: string, body: Markup, context: TemplateContext): string {
  return markup`<!doctype html>
<html lang="${context.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    ${renderStyleSheet(context)}
  </head>
  <body>${renderFaceDefinitions(context)}${body}</body>
</html>`.html
}
