import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { profileContentSchema, type ProfileContent } from "@/lib/records/schemas/profile"
import type { Profile } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import { createMutex } from "@/lib/utils/concurrency"
import { readJson, writeJson, type KeyValueStorage } from "@/lib/utils/keyValueStorage"

/** The user and sync both write profiles. Each runs its read and its write inside this mutex. */
export const runWithProfileLock = createMutex()

export function findProfile(storage: KeyValueStorage, ownerId: string): Promise<Profile | null> {
  return readJson<Profile>(storage, getStorageKey(ownerId))
}

export function putProfile(storage: KeyValueStorage, profile: Profile): Promise<void> {
  return writeJson(storage, getStorageKey(profile.ownerId), profile)
}

export function removeProfile(storage: KeyValueStorage, ownerId: string): Promise<void> {
  return storage.removeItem(getStorageKey(ownerId))
}

export async function saveProfileChanges(
  storage: KeyValueStorage,
  baseProfile: Profile,
  changes: Partial<ProfileContent>,
  now: Date,
): Promise<Profile> {
  const profile = {
    ...baseProfile,
    ...createNextVersion(baseProfile, now),
    ...buildUnsyncedFields(baseProfile.ownerId),
    content: profileContentSchema.parse({ ...baseProfile.content, ...changes }),
  }
  await putProfile(storage, profile)
  return profile
}

function getStorageKey(ownerId: string): string {
  return `profile.${ownerId}`
}
