import dayjs from "dayjs"

import type { Database } from "@/lib/database/createDatabase"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { findRecord, putRecords } from "@/lib/records/storage"
import type { Deck, Reading, Spread } from "@/lib/records/types"
import { getFreeWindowStart } from "@/lib/records/visibility"

import { buildSampleCards, type PhotoServices } from "./buildSampleCards"
import { buildSampleContent } from "./buildSampleContent"
import { SAMPLE_READINGS } from "./content"
import { SAMPLE_DECKS } from "./content/sampleDecks"
import { SAMPLE_SPREADS } from "./content/sampleSpreads"
import { createSeededRandom } from "./seededRandom"

// A fixed seed gives each reading the same id on every load.
const ID_SEED = 0x5a3b1e
const QUOTA_EVENT_COUNT = 3

/** Adds the sample records that are missing. Stored ones keep their dates, edits and deletions. */
export async function loadSampleJournal(
  database: Database,
  ownerId: string,
  now: Date,
  services?: PhotoServices,
): Promise<void> {
  const cards = await buildSampleCards(ownerId, now, services)
  const records = [
    ...buildDecks(ownerId, now),
    ...cards,
    ...buildSpreads(ownerId, now),
    ...buildReadings(ownerId, now),
  ]
  const storedRecords = await Promise.all(records.map(({ id }) => findRecord(database, id)))
  const missingRecords = records.filter((_, index) => storedRecords[index] === null)
  await putRecords(database, missingRecords)
}

function buildDecks(ownerId: string, now: Date): Deck[] {
  return Object.values(SAMPLE_DECKS).map(({ id, daysAgo, content }) => ({
    ...createRecordMetadata(id, ownerId, dayjs(now).subtract(daysAgo, "day").toDate()),
    recordType: "deck",
    content,
  }))
}

function buildSpreads(ownerId: string, now: Date): Spread[] {
  return SAMPLE_SPREADS.map(({ id, daysAgo, content }) => ({
    ...createRecordMetadata(id, ownerId, dayjs(now).subtract(daysAgo, "day").toDate()),
    recordType: "spread",
    content,
  }))
}

function buildReadings(ownerId: string, now: Date): Reading[] {
  const random = createSeededRandom(ID_SEED)
  const beforeQuotaWindow = dayjs(getFreeWindowStart(now)).subtract(1, "day").valueOf()
  return SAMPLE_READINGS.map((sample, index) => {
    const content = buildSampleContent(sample, now, random)
    const occurredAt = Date.parse(content.occurredAt)
    // Only the latest readings use quota, so that the free tier can still save new ones.
    const usesQuota = index >= SAMPLE_READINGS.length - QUOTA_EVENT_COUNT
    const createdAt = usesQuota ? occurredAt : Math.min(occurredAt, beforeQuotaWindow)
    return {
      ...createRecordMetadata(random.createUuid(), ownerId, new Date(createdAt)),
      recordType: "reading",
      content,
    }
  })
}
