import type { RootRoute } from "@/navigation/routes"

import type { Draft, DraftType, DraftValues, StoredDraft } from "./types"

type EditorType = DraftType | "cardList"

/** Each editor passes the id to `DraftGate`, which finds the draft even if no record has that id. */
const EDITOR_ROUTES: Record<EditorType, (draft: Draft) => RootRoute> = {
  reading: ({ id }) => ["ReadingEditor", { readingId: id }],
  deckCard: ({ values }) => ["MeaningEditor", values.card],
  cardList: ({ values }) => ["AddCards", values.deck],
  spread: ({ id }) => ["SpreadDesigner", { spreadId: id }],
  deck: ({ id }) => ["DeckEditor", { deckId: id }],
  profile: () => ["ProfileEditor", undefined],
}

/** The route that resumes `storedDraft`. */
export function getEditorRoute(storedDraft: StoredDraft): RootRoute {
  return EDITOR_ROUTES[getEditorType(storedDraft)](storedDraft.draft)
}

export function getEditorType({ recordType, draft }: StoredDraft): EditorType {
  return isCardListDraft(draft.values) ? "cardList" : recordType
}

/** A `deckCard` draft holds either a list of card names or one card's meaning. */
export function isCardListDraft(values: DraftValues): boolean {
  return "listText" in values
}
