import { ApiError } from "@/lib/api/ApiError"
import { SCHEMA_VERSION } from "@/lib/api/syncRoutes"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"

const server = getSharedServer()

describe.each([
  ["an outdated app", SCHEMA_VERSION - 1, "update_required"],
  ["an outdated server", SCHEMA_VERSION + 1, "server_outdated"],
])("%s", (_title, schemaVersion, errorCode) => {
  async function createBlockedEdit() {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await tablet.editReading(reading, { notes: "tablet" })
    await tablet.runCycle()
    phone.schemaVersion = schemaVersion
    await phone.editReading(reading, { notes: "phone" })
    await expect(phone.runCycle()).rejects.toThrow(errorCode)
    return { phone, tablet }
  }

  it("leaves the change pending", async () => {
    const { phone } = await createBlockedEdit()

    expect(await phone.listReadings()).toMatchObject([
      { syncState: "pending", content: { notes: "phone" } },
    ])
  })

  it("changes nothing in the account", async () => {
    const { tablet } = await createBlockedEdit()

    await tablet.runCycle()

    expect(await tablet.listNotes()).toEqual(["tablet"])
  })

  it("merges the change after the update", async () => {
    const { phone, tablet } = await createBlockedEdit()

    phone.schemaVersion = SCHEMA_VERSION
    await runCycles(phone, tablet)

    expect(await tablet.listNotes()).toEqual(["phone", "tablet"])
  })
})

it("leaves a change pending when the server rejects the schemaVersion field itself", async () => {
  const { phone } = await createSyncedPair(server.url)
  const { id } = await phone.insertReading()
  phone.interceptRequests("/sync/push", () =>
    Promise.reject(new ApiError("invalid_request", { status: 422 })),
  )

  await expect(phone.runCycle()).rejects.toThrow("server_outdated")

  expect((await phone.getReading(id)).syncState).toBe("pending")
})
