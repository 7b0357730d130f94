import { v5 as deriveUuid } from "uuid"

import { pullRecords, pushRecords, SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import type { SendRequest, SyncRecord } from "@/lib/api/types"
import { NOW, buildCard } from "@test/factories"

import {
  buildEdit,
  buildMinorChange,
  buildRecord,
  createAccountClient,
  type ContractServer,
} from "./support"

export function describeSyncContract(server: ContractServer): void {
  const original = buildRecord({ notes: "original" })
  const earlierEdit = buildEdit(original, "earlier", 1_000)
  const laterEdit = buildEdit(original, "later", 2_000)
  let client: SendRequest

  beforeEach(async () => {
    client = await createAccountClient(server)
  })

  async function pushInOrder(...records: SyncRecord[]) {
    for (const record of records) await pushRecords(client, { records: [record] })
  }

  async function listLiveNotes() {
    const { records } = await pullRecords(client, { since: 0 })
    return records
      .flatMap(record => (record.recordType === "reading" && !record.deletedAt ? record : []))
      .map(
        ({ conflictSourceId, content }) => `${content?.notes}${conflictSourceId ? " (copy)" : ""}`,
      )
      .sort()
  }

  it("returns a pushed record unchanged", async () => {
    await pushInOrder(original)

    expect((await pullRecords(client, { since: 0 })).records).toEqual([original])
  })

  it("returns nothing of another account", async () => {
    await pushInOrder(original)
    const otherClient = await createAccountClient(server)

    expect((await pullRecords(otherClient, { since: 0 })).records).toEqual([])
  })

  it.each([
    ["a descendant replaces its ancestor", [original, earlierEdit], ["earlier"]],
    ["a replay changes nothing", [original, earlierEdit, original], ["earlier"]],
    ["an ancestor that arrives late changes nothing", [earlierEdit, original], ["earlier"]],
    ["a stored loser becomes a copy", [earlierEdit, laterEdit], ["earlier (copy)", "later"]],
    ["an incoming loser becomes a copy", [laterEdit, earlierEdit], ["earlier (copy)", "later"]],
    ["equal content makes no copy", [laterEdit, buildEdit(original, "later")], ["later"]],
    [
      "a losing tombstone makes no copy",
      [laterEdit, { ...earlierEdit, deletedAt: NOW.toISOString() }],
      ["later"],
    ],
    [
      "an edit survives a purged tombstone",
      [{ ...laterEdit, deletedAt: NOW.toISOString(), content: null }, earlierEdit],
      ["earlier (copy)"],
    ],
    [
      "a copy is deleted when its author replaces that version",
      [earlierEdit, laterEdit, buildEdit(earlierEdit, "latest", 3_000)],
      ["later (copy)", "latest"],
    ],
  ])("%s", async (_rule, records, expectedNotes) => {
    await pushInOrder(...records)

    expect(await listLiveNotes()).toEqual(expectedNotes)
  })

  describe("a minor field", () => {
    const favorite = buildMinorChange(original, { isFavorite: true }, 1_000)
    const unfavorite = buildMinorChange(original, { isFavorite: false }, 2_000)
    const postponed = buildMinorChange(original, { followUpDate: "2027-02-01" }, 3_000)

    it.each([
      ["is merged from a replay", [laterEdit, favorite], { notes: "later", isFavorite: true }],
      ["survives a descendant", [favorite, laterEdit], { notes: "later", isFavorite: true }],
      ["takes a later change", [favorite, unfavorite], { isFavorite: false }],
      ["ignores an earlier change", [unfavorite, favorite], { isFavorite: false }],
      [
        "is not written to a purged tombstone",
        [{ ...laterEdit, deletedAt: NOW.toISOString(), content: null }, favorite],
        null,
      ],
    ])("%s", async (_rule, records, expectedContent) => {
      await pushInOrder(...records)

      const response = await pullRecords(client, { since: 0 })
      expect(response.records).toMatchObject([{ content: expectedContent }])
    })

    it("is merged with its time, independently of the other field", async () => {
      await pushInOrder(favorite, postponed)

      expect((await pullRecords(client, { since: 1 })).records).toEqual([
        {
          ...original,
          content: { ...original.content, isFavorite: true, followUpDate: "2027-02-01" },
          minorChangeTimes: {
            isFavorite: "2027-01-08T09:00:01.000Z",
            followUpDate: "2027-01-08T09:00:03.000Z",
          },
        },
      ])
    })

    it("makes no copy of a concurrent version that is otherwise equal", async () => {
      await pushInOrder(laterEdit, buildEdit(favorite, "later"))

      expect(await listLiveNotes()).toEqual(["later"])
    })
  })

  describe("the tombstone of a superseded copy", () => {
    async function pullTombstone() {
      await pushInOrder(earlierEdit, laterEdit, buildEdit(earlierEdit, "latest", 3_000))
      const { records } = await pullRecords(client, { since: 0 })
      return records.find(record => record.deletedAt)
    }

    it("has a mutationId that is derived from its id", async () => {
      const tombstone = await pullTombstone()

      expect(tombstone.mutationId).toBe(deriveUuid("tombstone", tombstone.id))
    })

    it("has the server's time as deletedAt", async () => {
      const startTime = Date.now()

      const tombstone = await pullTombstone()

      expect(Date.parse(tombstone.deletedAt)).toBeGreaterThanOrEqual(startTime)
      expect(Date.parse(tombstone.deletedAt)).toBeLessThanOrEqual(Date.now())
    })

    it("has the later of deletedAt and the copy's updatedAt as updatedAt", async () => {
      const { updatedAt, deletedAt } = await pullTombstone()

      expect(updatedAt).toBe([deletedAt, earlierEdit.updatedAt].sort().at(-1))
    })
  })

  it("answers a losing push with the stored record", async () => {
    await pushInOrder(laterEdit)

    const { results } = await pushRecords(client, { records: [earlierEdit] })

    const record = { ...laterEdit, ancestorMutationIds: [] }
    expect(results).toEqual([{ id: original.id, status: "accepted", record }])
  })

  it.each([
    ["a new record", buildRecord(), { start: 1, end: 2 }],
    ["a replay", laterEdit, { start: 1, end: 1 }],
    ["a conflict", earlierEdit, null],
  ])("reports the cursor range of %s", async (_case, record, expectedRange) => {
    await pushInOrder(laterEdit)

    expect((await pushRecords(client, { records: [record] })).cursorRange).toEqual(expectedRange)
  })

  it.each([
    ["limit_exceeded", { question: "?".repeat(501) }],
    ["limit_exceeded", { cards: [buildCard({ cardKey: "k".repeat(81) })] }],
    ["invalid_record", { occurredAt: "yesterday" }],
    ["invalid_record", { cards: Array(2).fill(buildCard()) }],
  ])("rejects one record of a batch with %s", async (errorCode, content) => {
    const { results } = await pushRecords(client, { records: [buildRecord(content), original] })

    expect(results).toMatchObject([{ status: "rejected", errorCode }, { status: "accepted" }])
  })

  it("continues after the cursor of a full page", async () => {
    await pushRecords(client, { records: Array.from({ length: 500 }, () => buildRecord()) })
    await pushInOrder(original)

    const firstPage = await pullRecords(client, { since: 0 })
    const lastPage = await pullRecords(client, { since: firstPage.cursor, epoch: firstPage.epoch })

    expect(firstPage.hasMore).toBe(true)
    expect(lastPage).toMatchObject({ records: [original], hasMore: false })
  })

  it.each([
    ["a push with an outdated epoch", () => pushRecords(client, { epoch: "old", records: [] })],
    ["a pull with an outdated epoch", () => pullRecords(client, { epoch: "old", since: 0 })],
    [
      "a push with an unknown cursor",
      () => pushRecords(client, { cursor: 1, records: [original] }),
    ],
    ["a pull with an unknown cursor", () => pullRecords(client, { since: 1 })],
  ])("rejects %s", async (_case, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({
      code: "epoch_mismatch",
      details: { status: 409 },
    })
  })

  it.each([
    [SCHEMA_VERSION - 1, "update_required", 426],
    [SCHEMA_VERSION + 1, "server_outdated", 503],
  ])("rejects schemaVersion %i with %s", async (schemaVersion, code, status) => {
    await pushInOrder(original)
    const expected = { code, details: { status } }

    await expect(pushRecords(client, { schemaVersion, records: [] })).rejects.toMatchObject(
      expected,
    )
    await expect(pullRecords(client, { schemaVersion })).rejects.toMatchObject(expected)
  })

  it("changes the account's epoch after an unknown cursor", async () => {
    const { epoch } = await pullRecords(client, { since: 0 })
    await Promise.allSettled([pullRecords(client, { epoch, since: 1 })])

    await expect(pullRecords(client, { epoch, since: 0 })).rejects.toThrow("epoch_mismatch")
  })
}
