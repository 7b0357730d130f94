import type { Database } from "@/lib/database/createDatabase"
import type {
  ImportChoices,
  ImportedVersion,
  ParseOptions,
  ParseResult,
} from "@/lib/dataTransfer/spreadsheet/format/types"
import { buildImportPreview } from "@/lib/dataTransfer/spreadsheet/preview"
import { importReadings } from "@/lib/dataTransfer/spreadsheet/storage"
import { readTable } from "@/lib/dataTransfer/spreadsheet/table/readTable"
import { createTableParser } from "@/lib/dataTransfer/spreadsheet/tableParser"
import { listReadings } from "@/lib/journal/storage"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"

import { PREMIUM_SCOPE } from "./factories"

/** `isReplacing` chooses the file's version in every conflict. */
type ImportOptions = ImportChoices & { scope?: JournalScope; isReplacing?: boolean }

/** Parses `text` as the preview does, without a journal to compare it with. */
export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  const { result, rowGroups, parseRowGroup } = createTableParser(readTable(text), options)
  rowGroups.forEach(parseRowGroup)
  return result
}

/** Previews and imports `text`, as the import screen does. */
export async function importText(
  database: Database,
  text: string,
  { scope = PREMIUM_SCOPE, isReplacing, ...choices }: ImportOptions = {},
): Promise<ImportedVersion[]> {
  const { request, updates } = await buildImportPreview(database, readTable(text), choices, scope)
  const replacedMutationIds = new Set(isReplacing ? updates.map(update => update.mutationId) : [])
  return importReadings(database, { ...request, replacedMutationIds }, scope)
}

export async function listJournal(database: Database, scope = PREMIUM_SCOPE): Promise<Reading[]> {
  return (await listReadings(database, {}, scope)).readings
}

export async function listContents(database: Database): Promise<ReadingContent[]> {
  return (await listJournal(database)).map(reading => reading.content)
}
