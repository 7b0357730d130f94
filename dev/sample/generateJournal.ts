import dayjs from "dayjs"

import { createRecordMetadata } from "@/lib/records/localWrite"
import type { Deck, Reading, RecordMetadata } from "@/lib/records/types"

import { generateDeckContents } from "./generateDeckContents"
import { generateReadingContent } from "./generateReadingContent"
import { createSeededRandom, type SeededRandom } from "./seededRandom"

type JournalOptions = {
  seed: number
  readingCount: number
  /** At least 1. */
  deckCount: number
  now: Date
  ownerId: string
}

type GeneratedJournal = {
  /** In descending order of expected use. */
  decks: Deck[]
  /** Oldest first. */
  readings: Reading[]
}

const JOURNAL_YEAR_COUNT = 5

/** In one time zone, the same options give the same records, ids included. */
export function generateJournal(options: JournalOptions): GeneratedJournal {
  const { seed, readingCount, deckCount, now, ownerId } = options
  if (deckCount < 1) throw new RangeError(`deckCount must be at least 1, received ${deckCount}`)

  const random = createSeededRandom(seed)
  const start = dayjs(now).subtract(JOURNAL_YEAR_COUNT, "year").toDate()
  const decks = generateDeckContents(deckCount, random).map((content): Deck => ({
    ...generateMetadata(ownerId, start, random),
    recordType: "deck",
    content,
  }))
  const timestamps = Array.from({ length: readingCount }, () =>
    random.getInteger(start.getTime(), now.getTime()),
  ).sort((first, second) => first - second)
  const readings = timestamps.map((timestamp): Reading => ({
    ...generateMetadata(ownerId, new Date(timestamp), random),
    recordType: "reading",
    content: generateReadingContent(random.pickZipf(decks), new Date(timestamp), random),
  }))
  return { decks, readings }
}

function generateMetadata(ownerId: string, createdAt: Date, random: SeededRandom): RecordMetadata {
  return {
    ...createRecordMetadata(random.createUuid(), ownerId, createdAt),
    mutationId: random.createUuid(),
  }
}
