import Papa from "papaparse"

import {
  countKnownHeaders,
  findTableStart,
  isDatedRow,
  MAX_LEADING_ROW_COUNT,
} from "./findTableStart"

/** In order of preference. A file typed by hand has a space after each separator. */
const DELIMITERS = [",", ";", "\t", "|", ", ", "; "]
const DELIMITER_SAMPLE_LENGTH = 50_000

/** Papa Parse's own guess counts cells only, which a title row or a list of cards in a cell misleads. */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH)
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter))
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ","
}

/** Counts known headers and dated rows. A row counts twice if it fits under the header. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: "\n",
    skipEmptyLines: "greedy",
  })
  const rows = data.slice(0, MAX_LEADING_ROW_COUNT).map(cells => cells.map(cell => cell.trim()))
  const { headers } = findTableStart(rows)
  const datedRows = rows.filter(isDatedRow)
  const fittingRows = datedRows.filter(cells => cells.length <= headers.length)
  return countKnownHeaders(headers) + datedRows.length + fittingRows.length
}
