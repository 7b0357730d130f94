import { createDefaultProfile } from "@/lib/profile/defaults"
import { findProfile, saveProfileChanges } from "@/lib/profile/storage"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { NOW } from "@test/factories"
import { getSharedServer } from "@test/server/sharedServer"

import { downloadAccount, runCycles } from "./scenarios"
import { createSyncDevice, createUniqueEmail, dropRequest, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

async function signInAfterOnboarding(email: string, choices: Partial<ProfileContent>) {
  const device = await createSyncDevice(server.url)
  await saveProfileChanges(
    device.keyValueStorage,
    createDefaultProfile(GUEST_OWNER_ID, NOW),
    choices,
  )
  await device.signIn(email)
  return device
}

async function createSyncedProfiles(choices: Partial<ProfileContent> = { penName: "Wren" }) {
  const email = createUniqueEmail()
  const phone = await signInAfterOnboarding(email, choices)
  await phone.runCycle()
  return { phone, tablet: await downloadAccount(server.url, email) }
}

async function findContent({ keyValueStorage, session }: SyncDevice) {
  return (await findProfile(keyValueStorage, session.userId))?.content
}

async function editProfile(
  { keyValueStorage, session }: SyncDevice,
  changes: Partial<ProfileContent>,
) {
  const profile = await findProfile(keyValueStorage, session.userId)
  await saveProfileChanges(keyValueStorage, profile!, changes)
}

it("replaces a second device's onboarding choice with the account's", async () => {
  const email = createUniqueEmail()
  const phone = await signInAfterOnboarding(email, { penName: "Wren" })
  const tablet = await signInAfterOnboarding(email, { penName: "Linnet" })

  await runCycles(phone, tablet, phone)

  const { id } = (await findContent(phone))!
  expect(await findContent(tablet)).toMatchObject({ id, penName: "Wren" })
})

it("keeps the chosen values when a device that skipped onboarding signs in first", async () => {
  const email = createUniqueEmail()
  const choices = { penName: "Wren", pace: "daily", reminderTime: "21:00" } as const
  const tablet = await signInAfterOnboarding(email, {})
  const phone = await signInAfterOnboarding(email, choices)

  await runCycles(tablet, phone, tablet)

  expect([await findContent(phone), await findContent(tablet)]).toMatchObject([choices, choices])
})

it("keeps changes that two devices made to different fields", async () => {
  const { phone, tablet } = await createSyncedProfiles()
  await editProfile(phone, { penName: "Linnet" })
  await editProfile(tablet, { pace: "daily" })

  await runCycles(phone, tablet, phone)

  const expected = { penName: "Linnet", pace: "daily" }
  expect([await findContent(phone), await findContent(tablet)]).toMatchObject([expected, expected])
})

it("keeps a change that reaches the server between another device's pull and push", async () => {
  const { phone, tablet } = await createSyncedProfiles()
  await editProfile(phone, { penName: "Linnet" })
  await editProfile(tablet, { pace: "several_weekly" })
  await editProfile(tablet, { pace: "daily" })
  tablet.interceptNextRequest("/sync/push", forwardRequest => phone.runCycle().then(forwardRequest))

  await runCycles(tablet, phone)

  expect(await findContent(phone)).toMatchObject({ penName: "Linnet", pace: "daily" })
})

it("syncs a change back to a default value", async () => {
  const { phone, tablet } = await createSyncedProfiles({ pace: "daily" })
  await editProfile(tablet, { pace: "weekly" })

  await runCycles(tablet, phone, tablet)

  expect(await findContent(phone)).toMatchObject({ pace: "weekly" })
})

it("pushes no profile before a pull has completed", async () => {
  const email = createUniqueEmail()
  const phone = await signInAfterOnboarding(email, { penName: "Wren" })
  phone.interceptRequests("/sync/pull", dropRequest)

  await expect(phone.runCycle()).rejects.toThrow("network_error")

  expect(await findContent(await downloadAccount(server.url, email))).toBeUndefined()
})

it("uploads a change made while the profile is being pushed", async () => {
  const email = createUniqueEmail()
  const phone = await signInAfterOnboarding(email, { penName: "Wren" })
  phone.interceptNextRequest("/sync/push", forwardRequest =>
    editProfile(phone, { penName: "Linnet" }).then(forwardRequest),
  )

  await runCycles(phone, phone)

  const tablet = await downloadAccount(server.url, email)
  expect(await findContent(tablet)).toMatchObject({ penName: "Linnet" })
})

it("does not give the next account the previous one's profile", async () => {
  const { phone } = await createSyncedProfiles()
  await phone.signOut()

  await phone.signIn(createUniqueEmail())
  await phone.runCycle()

  expect(await findContent(phone)).toBeUndefined()
})
