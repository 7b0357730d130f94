import { compact } from "es-toolkit/array/compact"
import type { TFunction } from "i18next"

import { getQuerentLabel, getReadingHeading } from "@/lib/readings/labels"
import type { ResolvedDrawnCard, ResolvedReading } from "@/lib/records/collection"
import { arrangeCards } from "@/lib/spreads/readingLayout"
import { getRecordedTime } from "@/lib/time/localTime"
import { extractPlainText } from "@/lib/utils/richText"
import { joinLabels } from "@/lib/utils/text"

import { listTextSections, type TextOptions } from "../textSections"

export function formatReadingText(content: ResolvedReading, options: TextOptions): string {
  const { t, dateFormatter } = options
  const { querent, answer, tags } = content
  const { title, subtitle } = getReadingHeading(content, t)
  const date = dateFormatter.formatDate(getRecordedTime(content), "dayMonthYear")

  const paragraphs = [
    [title, joinLabels([date, querent && getQuerentLabel(querent, t), subtitle])],
    arrangeCards(content, t).cards.flatMap(card => [formatCard(card, t), card.note]),
    answer ? [t("spreads.answer"), t(`spreads.answers.${answer}`)] : [],
    [extractPlainText(content.interpretation.replaceAll("<li>", "<li>• "))],
    ...listTextSections(content, options).map(({ label, text }) => [label, text]),
    [tags.map(tag => `#${tag}`).join(" ")],
  ]
  return compact(paragraphs.map(lines => compact(lines).join("\n"))).join("\n\n")
}

function formatCard(
  { name, reversed, position, secondDeckName }: ResolvedDrawnCard,
  t: TFunction,
): string {
  const label = reversed ? t("common.reversedCard", { name }) : name
  return `• ${joinLabels([position, label, secondDeckName])}`
}
