// SQLite and the native modules report these conditions only in an error's message.
const MESSAGE_PATTERNS = {
  storageFull: /database or disk is full|no space left on device|\bENOSPC\b/i,
  databaseLocked: /database (table )?is locked/,
  databaseCorrupt: /database disk image is malformed|file is not a database/,
  databaseUnavailable: /unable to open database file|disk I\/O error|readonly database/,
  schemaMismatch: /no such (table|column)/,
  constraintViolation: /constraint failed/,
  outOfMemory: /out of memory|OutOfMemoryError/i,
}

type ErrorCategory = keyof typeof MESSAGE_PATTERNS

export function findErrorCategory(error: unknown): ErrorCategory | undefined {
  if (!isError(error)) return undefined
  const categories = Object.keys(MESSAGE_PATTERNS) as ErrorCategory[]
  return categories.find(category => MESSAGE_PATTERNS[category].test(error.message))
}

/** Unlike `instanceof` alone, this also accepts an error from another realm. */
export function isError(value: unknown): value is Error {
  return value instanceof Error || Object.prototype.toString.call(value) === "[object Error]"
}
