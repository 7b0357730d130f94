import { z } from "zod"

import { MINOR_FIELDS } from "@/lib/records/minorFields"
import { RECORD_TYPES } from "@/lib/records/recordTypes"
import { instantSchema } from "@/lib/records/schemas/fields"
import { profileContentSchema } from "@/lib/records/schemas/profile"
import type { ContentByType, RecordType } from "@/lib/records/types"
import { MAX_ANCESTOR_COUNT } from "@/lib/records/version"

export const BACKUP_FORMAT = "duskleaf-backup"
export const BACKUP_VERSION = 2

export const JOURNAL_ENTRY_NAME = "journal.json"
export const CSV_ENTRY_NAME = "readings.csv"

/** A restore parses the journal as one string. The writer enforces the same limit. */
export const MAX_JOURNAL_BYTE_COUNT = 128_000_000
/** Twice the size of the largest photo's uncompressed pixels. */
export const MAX_PHOTO_BYTE_COUNT = 16_000_000

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`
}

// The server returns ids in lower case, so an id in upper case would come back as another record.
const idSchema = z.uuid().lowercase()

const metadataSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  mutationId: idSchema,
  // With the largest content, a record stays within the limits of jsonLimits.ts.
  ancestorMutationIds: z.array(idSchema).max(MAX_ANCESTOR_COUNT),
  conflictSourceId: idSchema.nullable(),
  minorChangeTimes: z.partialRecord(z.enum(MINOR_FIELDS), instantSchema.nullish()).optional(),
})

type RecordSchema<Type extends RecordType> = z.ZodObject<
  typeof metadataSchema.shape & {
    recordType: z.ZodLiteral<Type>
    content: z.ZodType<ContentByType[Type]>
  }
>

export const backupRecordSchema = z.discriminatedUnion("recordType", [
  createRecordSchema("reading"),
  createRecordSchema("deck"),
  createRecordSchema("deckCard"),
  createRecordSchema("spread"),
])

/** The fields that every version of the format has. */
export const formatSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  // journalSchema reports an invalid version.
  version: z.number().catch(0),
})

export const journalSchema = z.object({
  version: z.int().positive(),
  createdAt: instantSchema,
  profile: profileContentSchema,
  // Validated one at a time, so that the work can be cancelled and an error can name the record.
  records: z.array(z.unknown()),
})

export type BackupRecord = z.infer<typeof backupRecordSchema>
export type BackupJournal = Omit<z.infer<typeof journalSchema>, "records"> & {
  /** Newest first within each record type. */
  records: BackupRecord[]
}

function createRecordSchema<Type extends RecordType>(recordType: Type): RecordSchema<Type> {
  const content = RECORD_TYPES[recordType].schema
  return z.object({ ...metadataSchema.shape, recordType: z.literal(recordType), content })
}
