import type { Tables } from "@/lib/database/types"

import type { Photo } from "../schemas/fields"
import type { RecordEdit } from "../types"

/** A form's values, which must survive a round trip through JSON. */
export type DraftValues = { photos: Photo[] }

export type Draft<Values> = Omit<RecordEdit<unknown>, "content"> & { values: Values }

/** Each owner has at most one draft of each record type. */
export type DraftKey = { ownerId: string; recordType: Tables["drafts"]["recordType"] }

/** What an editor opened with. It does not change while the editor is open. */
export type DraftSession<Values> = Draft<Values> & { key: DraftKey; isRestored: boolean }

/** Undefined for the draft of a new record. */
export function getEditedRecordId(draft: Draft<unknown>): string | undefined {
  return draft.baseVersion ? draft.id : undefined
}
