import type { TFunction } from "i18next"

import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"
import { arrangeCards } from "@/lib/spreads/readingLayout"
import { extractPlainText } from "@/lib/utils/richText"
import { joinLabels } from "@/lib/utils/text"

const MAX_LISTED_CARD_COUNT = 3

export function getReadingTypeLabel(
  { type, customTypeLabel }: Pick<ReadingContent, "type" | "customTypeLabel">,
  t: TFunction,
): string {
  return type === "custom" && customTypeLabel ? customTypeLabel : t(`reading.types.${type}`)
}

export function getQuerentLabel(querent: string | null, t: TFunction): string {
  return querent ? t("reading.querent.other", { querent }) : t("reading.querent.self")
}

export function getReadingTitle(content: ReadingContent, t: TFunction): string {
  return content.question || summarizeCards(content.cards, t) || getReadingTypeLabel(content, t)
}

/** For a page that shows the cards, so that the spread's name is its title before theirs. */
export function getReadingHeading(
  content: ReadingContent,
  t: TFunction,
): { title: string; subtitle: string } {
  const spread = arrangeCards(content, t)
  const typeLabel = getReadingTypeLabel(spread, t)
  const hasName =
    spread.type === "custom" ? spread.customTypeLabel !== "" : spread.type !== "single"
  const title = content.question || (hasName ? typeLabel : getReadingTitle(content, t))
  return { title, subtitle: joinLabels([typeLabel !== title && typeLabel, content.deckNameText]) }
}

/** The cards, unless the title already names them, followed by the first line of text. */
export function getReadingSummary(content: ReadingContent, t: TFunction): string {
  return joinLabels([content.question && summarizeCards(content.cards, t), getFirstLine(content)])
}

/** The position and orientation of `card`, followed by its own note or else the reading's text. */
export function getDrawSummary(card: DrawnCard, content: ReadingContent, t: TFunction): string {
  const text = card.note || getFirstLine(content)
  return joinLabels([card.position, card.reversed && t("reading.reversed"), text])
}

function getFirstLine({ interpretation, notes }: ReadingContent): string {
  const [firstLine = ""] = (extractPlainText(interpretation) || notes || "").split("\n", 1)
  return firstLine
}

export function summarizeCards(cards: DrawnCard[], t: TFunction): string {
  // In a list, a comma before "reversed" would read as a separator.
  const reversedKey = cards.length === 1 ? "common.reversedCard" : "reading.reversedInList"
  const names = cards.map(({ name, reversed }) => (reversed ? t(reversedKey, { name }) : name))
  if (names.length <= MAX_LISTED_CARD_COUNT) return names.join(", ")

  const listedNames = names.slice(0, MAX_LISTED_CARD_COUNT - 1)
  return t("reading.moreCards", {
    names: listedNames.join(", "),
    remainingCount: names.length - listedNames.length,
  })
}
