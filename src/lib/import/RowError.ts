import type { SkipReason } from "./schema"

/** One row is skipped, and the rest of the file is read. */
export class RowError extends Error {
  constructor(readonly reason: SkipReason) {
    super(`Row skipped with reason "${reason}"`)
  }
}
