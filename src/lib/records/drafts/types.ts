import type { FieldValues } from "react-hook-form"

import type { Photo } from "../schemas/fields"
import type { JournalRecord, Profile, RecordEdit } from "../types"

export type EditableRecord = JournalRecord | Profile
export type DraftType = EditableRecord["recordType"]

/** A form's values, which must survive a round trip through JSON. */
export type DraftValues = FieldValues & { photos?: Photo[] }

export type Draft<Values = DraftValues> = Omit<RecordEdit<unknown>, "content"> & {
  values: Values
  /** The content of `baseVersion`. */
  baseContent?: object
  /** True if the user closed the editor with "Keep for later". */
  isKept?: boolean
}

/** Selects an owner's drafts of one type. The owner has at most one draft of each record. */
export type DraftKey = { ownerId: string; recordType: DraftType }

export type StoredDraft = { recordType: DraftType; draft: Draft }

/** What an editor opened with. It does not change while the editor is open. */
export type DraftSession<Values> = Draft<Values> & { key: DraftKey; isRestored: boolean }

/** Undefined for the draft of a new record. */
export function getEditedRecordId(draft: Draft<unknown>): string | undefined {
  return draft.baseVersion ? draft.id : undefined
}
