import type { ReadingContent } from "@/lib/records/schemas/reading"

import { createSignedInDevice, createUniqueEmail, type SyncDevice } from "./SyncDevice"

export async function runCycles(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.runCycle()
}

/** A new device that has completed one cycle, so that it holds the server's state. */
export async function downloadAccount(apiUrl: string, email: string): Promise<SyncDevice> {
  const device = await createSignedInDevice(apiUrl, email)
  await device.runCycle()
  return device
}

/** Two devices of a new account, which have synced one reading. */
export async function createSyncedPair(apiUrl: string, content: Partial<ReadingContent> = {}) {
  const email = createUniqueEmail()
  const phone = await createSignedInDevice(apiUrl, email)
  const reading = await phone.insertReading({ notes: "original", ...content })
  await phone.runCycle()
  return { email, phone, tablet: await downloadAccount(apiUrl, email), reading }
}
