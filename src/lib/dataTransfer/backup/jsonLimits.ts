import { BackupError } from "../BackupError"

// A parsed value takes far more memory than its text, so the byte limit alone bounds nothing. The
// densest valid text, a layout position, has one object and five commas in 55 bytes. A journal within
// MAX_JOURNAL_BYTE_COUNT is therefore within the first two limits.
const MAX_CONTAINER_COUNT = 2_500_000
const MAX_VALUE_COUNT = 15_000_000
/** Bounds the issues that zod collects for one record. */
const MAX_RECORD_VALUE_COUNT = 20_000
/** Inside the document and its `records` list. */
const RECORD_LIST_DEPTH = 2

const [QUOTE, BACKSLASH, COMMA, OBJECT_START, OBJECT_END, ARRAY_START, ARRAY_END] = Array.from(
  '"\\,{}[]',
  character => character.charCodeAt(0),
)

/** Returns a function that takes the chunks of journal.json in order, and throws past a limit. */
export function createJsonLimitChecker(): (chunk: Uint8Array) => void {
  let containerCount = 0
  let valueCount = 0
  let valueCountBeforeRecord = 0
  let depth = 0
  let isInString = false
  let isEscaped = false

  function countValue(): void {
    valueCount += 1
    if (depth <= RECORD_LIST_DEPTH) valueCountBeforeRecord = valueCount
    if (
      containerCount > MAX_CONTAINER_COUNT ||
      valueCount > MAX_VALUE_COUNT ||
      valueCount - valueCountBeforeRecord > MAX_RECORD_VALUE_COUNT
    ) {
      throw new BackupError("size_limit_exceeded")
    }
  }

  return chunk => {
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index]
      if (isInString) {
        isInString = isEscaped || byte !== QUOTE
        isEscaped = !isEscaped && byte === BACKSLASH
      } else if (byte === QUOTE) {
        isInString = true
      } else if (byte === COMMA) {
        countValue()
      } else if (byte === OBJECT_START || byte === ARRAY_START) {
        depth += 1
        containerCount += 1
        countValue()
      } else if (byte === OBJECT_END || byte === ARRAY_END) {
        depth -= 1
      }
    }
  }
}
