import type { RootRoute } from "@/navigation/routes"

import type { RecordType } from "../types"
import type { Draft, StoredDraft } from "./types"

/** Each editor passes the id to `DraftGate`, which finds the draft even if no record has that id. */
const EDITOR_ROUTES: Record<RecordType, (draft: Draft) => RootRoute> = {
  reading: ({ id }) => ["ReadingEditor", { readingId: id }],
  deckCard: ({ values }) => ["MeaningEditor", values.card],
  spread: ({ id }) => ["SpreadDesigner", { spreadId: id }],
  deck: ({ id }) => ["DeckEditor", { deckId: id }],
}

/** The route that resumes `draft`. */
export function getEditorRoute({ recordType, draft }: StoredDraft): RootRoute {
  return EDITOR_ROUTES[recordType](draft)
}
