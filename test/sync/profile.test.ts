import { createDefaultProfile } from "@/lib/profile/defaults"
import { findProfile, saveProfileChanges } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { NOW } from "@test/factories"
import { getSharedServer } from "@test/server/sharedServer"

import { downloadAccount, runCycles } from "./scenarios"
import { createSyncDevice, createUniqueEmail, dropRequest, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

async function signInAsGuestNamed(penName: string, email: string) {
  const device = await createSyncDevice(server.url)
  const defaults = createDefaultProfile(GUEST_OWNER_ID, NOW)
  await saveProfileChanges(device.keyValueStorage, defaults, { penName }, NOW)
  await device.signIn(email)
  return device
}

const getProfile = (device: SyncDevice) =>
  findProfile(device.keyValueStorage, device.session.userId)

async function renameUser(device: SyncDevice, penName: string) {
  await saveProfileChanges(device.keyValueStorage, (await getProfile(device))!, { penName }, NOW)
}

it("replaces a second device's guest profile with the account's", async () => {
  const email = createUniqueEmail()
  const phone = await signInAsGuestNamed("Wren", email)
  const tablet = await signInAsGuestNamed("Traveler", email)

  await runCycles(phone, tablet, phone)

  const { id } = (await getProfile(phone))!.content
  expect((await getProfile(tablet))?.content).toMatchObject({ id, penName: "Wren" })
})

it("pushes no profile before a pull has completed", async () => {
  const email = createUniqueEmail()
  const phone = await signInAsGuestNamed("Wren", email)
  phone.interceptRequests("/sync/pull", dropRequest)

  await expect(phone.runCycle()).rejects.toThrow("network_error")

  expect(await getProfile(await downloadAccount(server.url, email))).toBeNull()
})

it("uploads a change made while the profile is being pushed", async () => {
  const email = createUniqueEmail()
  const phone = await signInAsGuestNamed("Wren", email)
  phone.interceptNextRequest("/sync/push", forwardRequest =>
    renameUser(phone, "Linnet").then(forwardRequest),
  )

  await runCycles(phone, phone)

  const tablet = await downloadAccount(server.url, email)
  expect((await getProfile(tablet))?.content.penName).toBe("Linnet")
})

it("does not give the next account the last one's profile", async () => {
  const phone = await signInAsGuestNamed("Wren", createUniqueEmail())
  await phone.runCycle()
  await phone.signOut()

  await phone.signIn(createUniqueEmail())
  await phone.runCycle()

  expect(await getProfile(phone)).toBeNull()
})
