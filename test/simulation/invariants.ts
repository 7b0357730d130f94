import { isDeepStrictEqual } from "node:util"

import { findProfile } from "@/lib/profile/storage"
import type { SyncDevice } from "@test/sync/SyncDevice"

import type { Simulation } from "./state"

/** `freshDevice` has only downloaded, so it holds the server's state. */
export async function findViolations(
  { actors, textStates }: Simulation,
  freshDevice: SyncDevice,
): Promise<string[]> {
  const violations: string[] = []
  const expectedState = await loadDeviceState(freshDevice)
  for (const [index, { device }] of actors.entries()) {
    if (!isDeepStrictEqual(await loadDeviceState(device), expectedState)) {
      violations.push(`device ${index} differs from the server`)
    }
  }

  const visibleTexts = await freshDevice.listNotes()
  for (const [text, state] of textStates) {
    const occurrenceCount = visibleTexts.filter(visibleText => visibleText === text).length
    if (occurrenceCount !== (state === "current" ? 1 : 0)) {
      violations.push(`${state} "${text}" is visible ${occurrenceCount} times`)
    }
  }

  const writerCount = actors.filter(actor => actor.isWriter).length
  if (writerCount === 1 && expectedState.versions.some(version => version.conflictSourceId)) {
    violations.push("a single writer has a conflict copy")
  }
  return violations
}

/** Omits the content of tombstones, which each side purges by its own clock. */
async function loadDeviceState(device: SyncDevice) {
  const versions = await device.database
    .selectFrom("records")
    .select(["id", "mutationId", "deletedAt", "conflictSourceId", "syncState"])
    .orderBy("id")
    .execute()
  const readings = (await device.listReadings()).sort((left, right) =>
    left.id.localeCompare(right.id),
  )
  const profile = await findProfile(device.keyValueStorage, device.session.userId)
  return { versions, readings, profile }
}
