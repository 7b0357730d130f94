import { isDeepStrictEqual } from "node:util"

import { findProfile } from "@/lib/profile/storage"
import { MINOR_FIELDS } from "@/lib/records/minorFields"
import type { SyncDevice } from "@test/sync/SyncDevice"

import { getText, isLive, listShownRecords, type SimulatedRecord } from "./records"
import type { Actor, Simulation, TextState } from "./state"

/** Throws if `records`, which the actor's device shows, include another owner's text. */
export function checkShownOwner(
  { textStates }: Simulation,
  { ownerName }: Pick<Actor, "ownerName">,
  records: SimulatedRecord[],
): void {
  const leakedText = records
    .map(getText)
    .find(text => textStates.get(text)?.ownerName !== ownerName)
  if (leakedText !== undefined) throw new Error(`"${leakedText}" is shown to ${ownerName}`)
}

/** Throws if an earlier minor change has replaced one that the actor's device has shown. */
export async function checkMinorChanges({ device, shownChangeTimes }: Actor): Promise<void> {
  for (const { id, conflictSourceId, minorChangeTimes, content } of await device.listReadings()) {
    // The server can delete and purge a conflict copy, which erases its minor fields.
    if (conflictSourceId !== null) continue
    for (const field of MINOR_FIELDS) {
      const time = minorChangeTimes?.[field] ?? ""
      if (time < (shownChangeTimes.get(`${id} ${field}`) ?? "")) {
        throw new Error(`"${content.notes}" has lost a change to ${field}`)
      }
      shownChangeTimes.set(`${id} ${field}`, time)
    }
  }
}

/** Checks one account, to which every device is signed in. `freshDevice` has only downloaded. */
export async function findViolations(
  simulation: Simulation,
  email: string,
  freshDevice: SyncDevice,
): Promise<string[]> {
  const { actors, textStates, hasServerRestore } = simulation
  const violations: string[] = []
  const expectedState = await loadDeviceState(freshDevice)
  checkShownOwner(simulation, { ownerName: email }, await listShownRecords(freshDevice))
  for (const [index, { device }] of actors.entries()) {
    if (!isDeepStrictEqual(await loadDeviceState(device), expectedState)) {
      violations.push(`device ${index} differs from the server`)
    }
  }

  const visibleTexts = expectedState.records.map(getText)
  for (const [text, state] of textStates) {
    const occurrenceCount = visibleTexts.filter(visibleText => visibleText === text).length
    if (state.ownerName === email && !isExpectedCount(occurrenceCount, state)) {
      violations.push(`${state.status} "${text}" is visible ${occurrenceCount} times`)
    }
  }

  const hasSingleWriter = actors.filter(actor => actor.isWriter).length === 1
  const hasConflictCopy = expectedState.versions.some(version => version.conflictSourceId)
  if (hasSingleWriter && hasConflictCopy && !hasServerRestore) {
    violations.push("a single writer has a conflict copy")
  }
  return violations
}

function isExpectedCount(occurrenceCount: number, { status, isRestored }: TextState): boolean {
  if (status === "undetermined") return true
  if (status !== "current") return occurrenceCount === 0
  // A restore can bring back a record whose text is also in a conflict copy.
  return isRestored ? occurrenceCount >= 1 : occurrenceCount === 1
}

/** Omits the content of tombstones, which each side purges by its own clock. */
async function loadDeviceState(device: SyncDevice) {
  const { userId } = device.session
  const versions = await device.database
    .selectFrom("records")
    .select(["id", "mutationId", "deletedAt", "conflictSourceId", "syncState"])
    .where("ownerId", "=", userId)
    .orderBy("id")
    .execute()
  const records = (await listShownRecords(device))
    .filter(isLive)
    .sort((left, right) => left.id.localeCompare(right.id))
  const profile = await findProfile(device.keyValueStorage, userId)
  return { versions, records, profile: profile && { ...profile, chosenFields: [] } }
}
