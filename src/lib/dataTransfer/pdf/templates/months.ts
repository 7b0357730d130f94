import dayjs from "dayjs"

import type { ResolvedReading } from "@/lib/records/collection"
import { getRecordedTime } from "@/lib/time/localTime"
import { joinLabels } from "@/lib/utils/text"

import { markup, type Markup } from "./markup"
import { renderReading } from "./reading"
import type { TemplateContext } from "./types"

/** A month does not start a new page, which would leave a sparse journal mostly blank. */
export function renderMonths(contents: ResolvedReading[], context: TemplateContext): Markup[] {
  const contentsByMonth = Object.groupBy(contents, content =>
    getRecordedTime(content).format("YYYY-MM"),
  )

  return Object.entries(contentsByMonth).map(([month, monthContents = []]) => {
    const header = renderMonthHeader(month, monthContents, context)
    const readings = monthContents.map((content, index) =>
      renderReading(content, context, index === 0 ? header : null),
    )
    return markup`<section class="month">${readings}</section>`
  })
}

function renderMonthHeader(
  month: string,
  contents: ResolvedReading[],
  context: TemplateContext,
): Markup {
  const firstDay = dayjs(month).locale(context.language)
  const readingCount = context.t("common.counts.readingCount", { count: contents.length })
  const readingDays = new Set(contents.map(content => getRecordedTime(content).date()))
  const days = Array.from({ length: firstDay.daysInMonth() }, (_, index) => index + 1)

  return markup`<header class="page-header">
    <h2>${firstDay.format("MMMM")}</h2>
    <p class="overline">${joinLabels([firstDay.format("YYYY"), readingCount])}</p>
    <div class="days">
      ${days.map(day => (readingDays.has(day) ? markup`<b>${day}</b>` : markup`<span>${day}</span>`))}
    </div>
  </header>`
}
