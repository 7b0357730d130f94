import { getReadingHeading, getQuerentLabel } from "@/lib/readings/labels"
import type { ResolvedReading } from "@/lib/records/collection"
import { getRecordedTime } from "@/lib/time/localTime"
import { getRecordedMoonPhase } from "@/lib/time/moonPhase"
import { convertPlainTextToHtml, sanitizeRichText } from "@/lib/utils/richText"
import { joinLabels } from "@/lib/utils/text"

import { markup, type Markup } from "./markup"
import { renderMoon } from "./moon"
import { renderPhotos } from "./photos"
import { renderSpread } from "./spread"
import type { TemplateContext } from "./types"
import { listTextSections } from "../../textSections"

/** In characters. A longer title is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 120

/** No page break separates `pageHeader`, the heading and the first block of the spread. */
export function renderReading(
  content: ResolvedReading,
  context: TemplateContext,
  pageHeader: Markup | null,
): Markup {
  const { t } = context
  const [firstSpreadBlock, ...otherSpreadBlocks] = renderSpread(content, context)
  // A pulled record is stored as the server sent it, so its markup is sanitized here too.
  const interpretation = { html: sanitizeRichText(content.interpretation) }

  return markup`<article>
    <div class="unbreakable">${pageHeader}${renderHeading(content, context)}${firstSpreadBlock}</div>
    ${otherSpreadBlocks}
    ${content.answer && renderLabelledText(t("spreads.answer"), t(`spreads.answers.${content.answer}`))}
    ${interpretation.html && markup`<div class="text">${interpretation}</div>`}
    ${listTextSections(content, context).map(({ label, text }) => renderLabelledText(label, text))}
    ${renderPhotos(content.photos, context)}
  </article>`
}

function renderHeading(content: ResolvedReading, context: TemplateContext): Markup {
  const { t } = context
  const { formatDate, formatTime } = context.dateFormatter
  const { querent, tags } = content
  const time = getRecordedTime(content)
  const { title, subtitle } = getReadingHeading(content, t)
  const phase = getRecordedMoonPhase(content)
  const timeLabels = [formatDate(time, "weekday"), formatTime(time), t(`moon.${phase}`)]

  return markup`<header class="reading-header">
    <p class="date"><b>${time.date()}</b>${formatDate(time, "monthYear")}</p>
    <div>
      <p class="caption">${renderMoon(phase, context)}${joinLabels(timeLabels)}</p>
      <h3 dir="auto" class="${title.length > MAX_LARGE_TITLE_LENGTH && "long"}">${title}${content.isFavorite && renderFavoriteStar(context)}</h3>
      <p class="caption">${joinLabels([querent && getQuerentLabel(querent, t), subtitle])}</p>
      ${tags.length > 0 && markup`<p class="tags">${tags.map(tag => markup`<bdi>#${tag}</bdi>`)}</p>`}
    </div>
  </header>`
}

function renderFavoriteStar({ t }: TemplateContext): Markup {
  return markup`<svg class="favorite" viewBox="0 0 24 24" role="img" aria-label="${t("reading.favorite")}"><path d="M12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.9-6.2-3.3-6.2 3.3L7 14.2 2 9.3l6.9-1z"/></svg>`
}

function renderLabelledText(label: string, text: string): Markup {
  const paragraphs = { html: convertPlainTextToHtml(text) }
  return markup`<div class="text labelled"><h4 class="overline">${label}</h4>${paragraphs}</div>`
}
