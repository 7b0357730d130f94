import { union } from "es-toolkit/array/union"
import { v4 as createUuid } from "uuid"

import { profileContentSchema, type ProfileContent } from "@/lib/records/schemas/profile"
import type { Profile } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import { createMutex } from "@/lib/utils/concurrency"
import { readJson, writeJson, type KeyValueStorage } from "@/lib/utils/keyValueStorage"

import { listChosenFields, pickMissingChoices } from "./choices"
import { createDefaultProfile } from "./defaults"
import { listProfileFields, type StoredProfile } from "./types"

/** The user and sync both write profiles. Each runs its read and its write inside this mutex. */
export const runWithProfileLock = createMutex()

export async function findProfile(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<StoredProfile | null> {
  const profile = await readJson<Profile>(storage, getStorageKey(ownerId))
  if (!profile) return null
  // The first release stored neither list.
  const changedFields = profile.syncState === "synced" ? [] : listChosenFields(profile)
  return { chosenFields: [], changedFields, ...profile }
}

export function putProfile(storage: KeyValueStorage, profile: StoredProfile): Promise<void> {
  return writeJson(storage, getStorageKey(profile.ownerId), profile)
}

export function removeProfile(storage: KeyValueStorage, ownerId: string): Promise<void> {
  return runWithProfileLock(() => storage.removeItem(getStorageKey(ownerId)))
}

export async function saveProfileChanges(
  storage: KeyValueStorage,
  baseProfile: StoredProfile,
  changes: Partial<ProfileContent>,
): Promise<StoredProfile> {
  const { syncState, updatedAt } = baseProfile
  const fields = listProfileFields(changes)
  // An unsynced version is always 1 ms later than the pulled one. The server therefore keeps any
  // concurrent version and returns it, and sync applies `changedFields` to that.
  const version =
    syncState === "synced"
      ? createNextVersion(baseProfile, new Date(updatedAt))
      : { mutationId: createUuid() }
  const profile: StoredProfile = {
    ...baseProfile,
    ...version,
    syncState: syncState === "local" ? "local" : "pending",
    syncErrorCode: null,
    content: { ...baseProfile.content, ...profileContentSchema.partial().parse(changes) },
    chosenFields: union(baseProfile.chosenFields, fields),
    changedFields: union(baseProfile.changedFields, fields),
  }
  await putProfile(storage, profile)
  return profile
}

/** If the target owner has a profile, it takes only the choices that it lacks. */
export function transferProfile(
  storage: KeyValueStorage,
  sourceOwnerId: string,
  targetOwnerId: string,
): Promise<void> {
  return runWithProfileLock(async () => {
    const source = await findProfile(storage, sourceOwnerId)
    if (!source) return
    const target = await findProfile(storage, targetOwnerId)
    if (target) {
      await saveProfileChanges(storage, target, pickMissingChoices(target, source))
    } else {
      const { content, chosenFields, createdAt } = source
      const defaults = createDefaultProfile(targetOwnerId, new Date(createdAt))
      await putProfile(storage, { ...defaults, content, chosenFields })
    }
    await storage.removeItem(getStorageKey(sourceOwnerId))
  })
}

function getStorageKey(ownerId: string): string {
  return `profile.${ownerId}`
}
