import { ApiError } from "@/lib/api/ApiError"
import { startInMemoryServer } from "@dev/server/startInMemoryServer"
import { setUpServer } from "@test/server/setUpServer"
import { createSyncedPair } from "@test/sync/scenarios"
import { dropRequest, dropResponse, type SyncDevice } from "@test/sync/SyncDevice"

import { acknowledgeDeletion, deleteAccount } from "./accountDeletion"
import { findSession } from "./storage"

const server = setUpServer(startInMemoryServer)

function deleteAccountAndJournal(device: SyncDevice) {
  return deleteAccount(device, device.session, { shouldRemoveJournal: true })
}

async function createDeviceAfterLostResponse() {
  const { phone } = await createSyncedPair(server.url)
  phone.interceptNextRequest("/account", dropResponse)
  await expect(deleteAccountAndJournal(phone)).rejects.toThrow("network_error")
  return phone
}

async function loadState(device: SyncDevice) {
  return { status: (await findSession(device.database))?.status, notes: await device.listNotes() }
}

it("keeps the session and the journal when the request does not arrive", async () => {
  const { phone } = await createSyncedPair(server.url)
  phone.interceptRequests("/account", dropRequest)

  await expect(deleteAccountAndJournal(phone)).rejects.toThrow("network_error")

  expect(await loadState(phone)).toEqual({ status: "active", notes: ["original"] })
})

it("completes a retry after a lost response", async () => {
  const device = await createDeviceAfterLostResponse()

  await deleteAccountAndJournal(device)

  expect(await loadState(device)).toEqual({ status: "accountDeleted", notes: [] })
})

it("completes a retry whose access token has expired since the lost response", async () => {
  const device = await createDeviceAfterLostResponse()
  device.interceptNextRequest("/account", () =>
    Promise.reject(new ApiError("unauthorized", { status: 401 })),
  )

  await deleteAccountAndJournal(device)

  expect(await loadState(device)).toEqual({ status: "accountDeleted", notes: [] })
})

it("removes nothing when a cycle detects the deletion", async () => {
  const device = await createDeviceAfterLostResponse()
  await device.insertReading({ notes: "written later" })

  await expect(device.runCycle()).rejects.toThrow("session_ended")

  expect(await loadState(device)).toEqual({
    status: "deletionDetected",
    notes: ["original", "written later"],
  })
})

it("distinguishes session expiry from account deletion", async () => {
  const { phone } = await createSyncedPair(server.url)
  server.expireSessions()

  await expect(deleteAccountAndJournal(phone)).rejects.toThrow("session_ended")

  expect(await loadState(phone)).toEqual({ status: "expired", notes: ["original"] })
})

it("follows a later choice to keep the journal when the response arrives late", async () => {
  const { phone } = await createSyncedPair(server.url)
  phone.interceptNextRequest("/account", forwardRequest =>
    forwardRequest().finally(() =>
      acknowledgeDeletion(phone, phone.session, { shouldRemoveJournal: false }),
    ),
  )

  await deleteAccountAndJournal(phone)

  expect(await phone.listNotes()).toEqual(["original"])
})

it("keeps the next account signed in when the response arrives late", async () => {
  const { phone } = await createSyncedPair(server.url)
  phone.interceptNextRequest("/account", forwardRequest =>
    forwardRequest().finally(() => phone.signIn("next@example.com")),
  )

  await deleteAccountAndJournal(phone)

  expect(await findSession(phone.database)).toMatchObject({
    status: "active",
    email: "next@example.com",
  })
})
