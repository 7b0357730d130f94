import type { DeckContent } from "@/lib/decks/schema"
import type { ReadingContent } from "@/lib/readings/schema"

import type { RecordMetadata } from "./metadata"

/** `content` is null once a tombstone has been purged. */
export type RecordBody =
  | { recordType: "reading"; content: ReadingContent | null }
  | { recordType: "deck"; content: DeckContent | null }

export type RecordType = RecordBody["recordType"]
export type JournalRecord = RecordMetadata & RecordBody
