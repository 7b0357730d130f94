import type { ReadingContent } from "@/lib/records/schemas/reading"

const PRIVATE_FIELDS = ["cardNotes", "notes", "outcome", "tags", "querent"] as const

/** A field that a shared reading includes only if the user selects it. */
export type PrivateField = (typeof PRIVATE_FIELDS)[number]

/** The private fields that have a value in `content`. */
export function listPrivateFields(content: ReadingContent): PrivateField[] {
  return PRIVATE_FIELDS.filter(field =>
    field === "cardNotes" ? content.cards.some(card => card.note) : content[field]?.length,
  )
}

/** Also removes the favourite flag and the follow-up date, which concern only the journal's owner. */
export function removePrivateFields(
  content: ReadingContent,
  includedFields: PrivateField[],
): ReadingContent {
  const isIncluded = (field: PrivateField): boolean => includedFields.includes(field)
  return {
    ...content,
    cards: content.cards.map(card => (isIncluded("cardNotes") ? card : { ...card, note: null })),
    notes: isIncluded("notes") ? content.notes : null,
    outcome: isIncluded("outcome") ? content.outcome : null,
    tags: isIncluded("tags") ? content.tags : [],
    querent: isIncluded("querent") ? content.querent : null,
    isFavorite: false,
    followUpDate: null,
  }
}
