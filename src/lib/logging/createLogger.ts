import { attempt } from "es-toolkit/util/attempt"

import type { Clock, Logger } from "@/lib/services"

import { describeError } from "./describeError"

// An entry has under 1,100 characters, so the file stays under 110 kB.
const MAX_ENTRY_COUNT = 100
const ENTRY_PATTERN = /^(\S+) x(\d+) (.+)\n/gm

/** Synchronous, so that a fatal error is on the disk before the process ends. */
export interface LogFile {
  /** Returns "" if the file does not exist. */
  readText(): string
  writeText(text: string): void
}

/** `time` is that of the latest of `count` occurrences. */
type LogEntry = { time: string; count: number; description: string }

export function createLogger(file: LogFile, clock: Clock): Logger {
  // Also holds the entries that a full disk has rejected.
  let cachedEntries: LogEntry[] | undefined

  function getEntries(): LogEntry[] {
    cachedEntries ??= parseEntries(attempt(() => file.readText())[1] ?? "")
    return cachedEntries
  }

  function storeEntries(entries: LogEntry[]): void {
    cachedEntries = entries
    file.writeText(formatEntries(entries))
  }

  function appendEntry(description: string): void {
    // A repeated error is counted, so that it cannot evict the others.
    const previousEntry = getEntries().find(entry => entry.description === description)
    const otherEntries = getEntries().filter(entry => entry !== previousEntry)
    const count = (previousEntry?.count ?? 0) + 1
    const time = clock.getNow().toISOString()
    storeEntries([...otherEntries, { time, count, description }].slice(-MAX_ENTRY_COUNT))
  }

  return {
    logError(source, error) {
      attempt(() => appendEntry(`${source} ${describeError(error)}`))
    },
    readLog: () => formatEntries(getEntries()),
    clearLog: () => storeEntries([]),
  }
}

function formatEntries(entries: LogEntry[]): string {
  return entries
    .map(({ time, count, description }) => `${time} x${count} ${description}\n`)
    .join("")
}

/** Skips a last line that an interrupted write has truncated. */
function parseEntries(text: string): LogEntry[] {
  return Array.from(text.matchAll(ENTRY_PATTERN), ([, time = "", count, description = ""]) => ({
    time,
    count: Number(count),
    description,
  }))
}
