import type { Database } from "@/lib/database/createDatabase"
import { listReadings } from "@/lib/journal/storage"
import { saveReading } from "@/lib/readings/storage"
import { createTestDatabase, editReading, insertReading } from "@test/database"
import { GUEST_SCOPE } from "@test/factories"

import type { ReadingContent } from "../schemas/reading"
import { putRecords } from "../storage"
import type { Reading } from "../types"
import { rebaseDraft } from "./rebaseDraft"
import { loadDraftSession } from "./sessions"
import type { DraftSession } from "./types"

let database: Database
let reading: Reading
let session: DraftSession<unknown>

beforeEach(async () => {
  database = await createTestDatabase()
  reading = await insertReading(database, { notes: "original" })
  const request = { recordType: "reading", recordId: reading.id, buildValues: () => ({}) } as const
  session = (await loadDraftSession(database, request, GUEST_SCOPE))!
})

/** Returns every reading after the save. */
async function saveDraft(changes: Partial<ReadingContent>): Promise<Reading[]> {
  const edit = await rebaseDraft(database, session, { ...reading.content, ...changes }, GUEST_SCOPE)
  await saveReading(database, edit, GUEST_SCOPE)
  return (await listReadings(database, {}, GUEST_SCOPE)).readings
}

function listNotes(readings: Reading[]): (string | null)[] {
  return readings.map(({ content }) => content.notes)
}

it("merges a change to another field into a descendant of both versions", async () => {
  const { mutationId } = await editReading(database, reading, { querent: "Wren" })

  expect(await saveDraft({ notes: "draft" })).toMatchObject([
    {
      ancestorMutationIds: [reading.mutationId, mutationId],
      content: { notes: "draft", querent: "Wren" },
    },
  ])
})

it.each([{}, { notes: "stored" }])(
  "keeps a minor change that was saved with %j since the draft began",
  async changes => {
    await editReading(database, reading, { ...changes, isFavorite: true })

    expect((await saveDraft({ notes: "draft" })).at(-1)).toMatchObject({
      content: { notes: "draft", isFavorite: true },
    })
  },
)

it.each(["local", "synced"] as const)(
  "keeps a %s change to the same field as a conflict copy",
  async syncState => {
    const stored = await editReading(database, reading, { notes: "stored" })
    await putRecords(database, [{ ...stored, syncState }])

    expect(listNotes(await saveDraft({ notes: "draft" }))).toEqual(["stored", "draft"])
  },
)

it("takes the draft's followUpDate over a postponed one, with no copy", async () => {
  await editReading(database, reading, { followUpDate: "2027-02-01" })

  expect(await saveDraft({ followUpDate: "2027-03-01" })).toMatchObject([
    { content: { followUpDate: "2027-03-01" } },
  ])
})

it("keeps a stored record that has the id of a new record's draft", async () => {
  session = { ...session, baseVersion: null, baseContent: undefined }

  expect(listNotes(await saveDraft({ notes: "draft" }))).toEqual(["original", "draft"])
})
