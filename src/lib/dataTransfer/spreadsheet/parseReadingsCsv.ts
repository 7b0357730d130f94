import {
  createTableParser,
  type ParsedRows,
  type ParseOptions,
  type TableFormat,
} from "./createTableParser"
import { readTable } from "./table/readTable"

export type ParseResult = ParsedRows & TableFormat

/** Reads CSV or TSV text. Throws an `ImportError` for a file that is malformed or over a limit. */
export function parseReadingsCsv(text: string, options: ParseOptions = {}): ParseResult {
  const { format, rowGroups, parseRowGroups } = createTableParser(readTable(text), options)
  return { ...parseRowGroups(rowGroups), ...format }
}
