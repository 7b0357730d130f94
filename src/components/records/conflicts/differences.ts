import { differenceBy } from "es-toolkit/array/differenceBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import type { TFunction } from "i18next"

import { getReadingTypeLabel } from "@/lib/readings/labels"
import { resolveReadingType } from "@/lib/records/readingType"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { DeckCardContent } from "@/lib/records/schemas/deckCard"
import type { Photo } from "@/lib/records/schemas/fields"
import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"
import type { SpreadContent } from "@/lib/records/schemas/spread"
import type { LiveRecord } from "@/lib/records/types"
import type { DateFormatter } from "@/lib/time/dateFormatter"
import { getRecordedTime } from "@/lib/time/localTime"
import { extractPlainText } from "@/lib/utils/richText"
import { joinLabels } from "@/lib/utils/text"

/** The fields of every record type. */
type Fields = ReadingContent &
  Omit<DeckContent, "cardSystem"> &
  DeckCardContent &
  Omit<SpreadContent, "layout">

/** Not visible, or shown as a part of another field. */
type OmittedField =
  | "utcOffsetMinutes"
  | "customTypeLabel"
  | "deckId"
  | "cardSystem"
  | "cardKey"
  | "isFreeText"
  | "formerNames"
  | "photo"
type Field = Exclude<keyof Fields, OmittedField>

type FormatContext = DateFormatter & { t: TFunction }
type FormatField = (
  content: Fields,
  context: FormatContext,
  otherContent: Fields,
) => string | null | undefined

/** The texts are equal if only formatting or coordinates differ. */
export type Difference = { field: Field; text: string; otherText: string }

/** In display order. */
const FORMATTERS: Record<Field, FormatField> = {
  name: content => content.name,
  question: content => content.question,
  occurredAt(content, { formatDate, formatTime }) {
    const time = getRecordedTime(content)
    return `${formatDate(time, "dayMonthYear")}, ${formatTime(time)}`
  },
  querent: content => content.querent,
  deckNameText: content => content.deckNameText,
  type: (content, { t }) =>
    getReadingTypeLabel({ ...content, type: resolveReadingType(content) }, t),
  layout: content => content.layout?.map(({ label }, index) => label ?? index + 1).join(", "),
  cards: (content, { t }) => content.cards.map(card => formatCard(card, t)).join("\n"),
  answer: ({ answer }, { t }) => answer && t(`conflicts.answers.${answer}`),
  interpretation: content => extractPlainText(content.interpretation),
  meaning: content => content.meaning,
  notes: content => content.notes,
  outcome: content => content.outcome,
  followUpDate: ({ followUpDate }, { formatDate }) =>
    followUpDate && formatDate(followUpDate, "dayMonthYear"),
  tags: content => content.tags.join(", "),
  isFavorite: ({ isFavorite }, { t }) => t(`conflicts.answers.${isFavorite ? "yes" : "no"}`),
  author: content => content.author,
  status: ({ status }, { t }) => t(`decks.statuses.${status}`),
  kind: ({ kind, cardSystem }, { t }) =>
    joinLabels([t(`decks.kinds.${kind}`), cardSystem && t(`cards.systems.${cardSystem}`)]),
  cardCount: content => content.cardCount?.toString(),
  suitNames: content => joinLabels(Object.values(content.suitNames ?? {})),
  themes: content => content.themes.join(", "),
  priceText: content => content.priceText,
  url: content => content.url,
  photos: formatPhotos,
}

/** Their texts omit a part of the value, so the values are compared. */
const STRUCTURED_FIELDS: Field[] = ["interpretation", "layout", "photos"]

/** `content` and `otherContent` have the same record type. */
export function listDifferences(
  content: LiveRecord["content"],
  otherContent: LiveRecord["content"],
  context: FormatContext,
): Difference[] {
  const fields = convertToFields(content)
  const otherFields = convertToFields(otherContent)
  return (Object.keys(FORMATTERS) as Field[])
    .filter(field => field in fields)
    .map(field => ({
      field,
      text: FORMATTERS[field](fields, context, otherFields) ?? "",
      otherText: FORMATTERS[field](otherFields, context, fields) ?? "",
    }))
    .filter(({ field, text, otherText }) =>
      STRUCTURED_FIELDS.includes(field)
        ? !isEqual(fields[field], otherFields[field])
        : text !== otherText,
    )
}

function convertToFields(content: LiveRecord["content"]): Fields {
  const photos: Photo[] = "photo" in content && content.photo ? [content.photo] : []
  return { photos, ...content } as Fields
}

function formatCard(
  { order, position, name, reversed, deckNameText, note }: DrawnCard,
  t: TFunction,
): string {
  const label = position ?? t("reading.cardNumber", { number: order + 1 })
  return `${label}: ${joinLabels([reversed ? t("common.reversedCard", { name }) : name, deckNameText, note])}`
}

function formatPhotos(content: Fields, { t }: FormatContext, otherContent: Fields): string | null {
  if (content.photos.length === 0) return null
  const photos = t("common.counts.photoCount", { count: content.photos.length })
  const ownCount = differenceBy(content.photos, otherContent.photos, photo => photo.id).length
  return ownCount > 0 ? t("conflicts.comparison.ownPhotos", { photos, ownCount }) : photos
}
