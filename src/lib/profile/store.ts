import { without } from "es-toolkit/array/without"
import { create } from "zustand"
import { useShallow } from "zustand/shallow"

import type { ProfileContent } from "@/lib/records/schemas/profile"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import type { Services } from "@/lib/services"

import { pickMissingChoices } from "./choices"
import { createDefaultProfile, replaceUnknownValues } from "./defaults"
import { findProfile, putProfile, runWithProfileLock, saveProfileChanges } from "./storage"
import { listProfileFields, type ChoiceField, type StoredProfile } from "./types"

type ProfileServices = Pick<Services, "keyValueStorage" | "clock">
type ProfileState = { ownerId: string; content: ProfileContent | null }

const useProfileStore = create<ProfileState>(() => ({ ownerId: GUEST_OWNER_ID, content: null }))

export function useProfile(): ProfileContent {
  const content = useProfileStore(useShallow(state => state.content))
  if (!content) throw new Error("useProfile was called before loadProfile completed")
  return content
}

export function loadProfile(services: ProfileServices, ownerId: string): Promise<void> {
  return runWithProfileLock(async () => showProfile(await findOrCreateProfile(services, ownerId)))
}

export function updateProfile(
  services: ProfileServices,
  changes: Partial<ProfileContent>,
): Promise<void> {
  return runWithShownProfile(services, async profile => {
    showProfile(await saveProfileChanges(services.keyValueStorage, profile, changes))
  })
}

/** Applies the choices in `content` that the profile lacks, and returns whether there were any. */
export function restoreProfileChoices(
  services: ProfileServices,
  content: ProfileContent,
): Promise<boolean> {
  return runWithShownProfile(services, async profile => {
    const changes = pickMissingChoices(profile, { content })
    if (listProfileFields(changes).length === 0) return false
    showProfile(await saveProfileChanges(services.keyValueStorage, profile, changes))
    return true
  })
}

/** Gives `field` its default value, which does not count as chosen. It leaves an account's profile unchanged. */
export function skipProfileChoice(services: ProfileServices, field: ChoiceField): Promise<void> {
  return runWithShownProfile(services, async baseProfile => {
    if (baseProfile.ownerId !== GUEST_OWNER_ID) return
    const defaults = createDefaultProfile(GUEST_OWNER_ID, services.clock.getNow())
    const profile = {
      ...baseProfile,
      content: { ...baseProfile.content, [field]: defaults.content[field] },
      chosenFields: without(baseProfile.chosenFields, field),
    }
    await putProfile(services.keyValueStorage, profile)
    showProfile(profile)
  })
}

function showProfile({ ownerId, content }: StoredProfile): void {
  useProfileStore.setState({ ownerId, content: replaceUnknownValues(content) })
}

function runWithShownProfile<Result>(
  services: ProfileServices,
  callback: (profile: StoredProfile) => Promise<Result>,
): Promise<Result> {
  return runWithProfileLock(async () =>
    callback(await findOrCreateProfile(services, useProfileStore.getState().ownerId)),
  )
}

async function findOrCreateProfile(
  { keyValueStorage, clock }: ProfileServices,
  ownerId: string,
): Promise<StoredProfile> {
  const storedProfile = await findProfile(keyValueStorage, ownerId)
  if (storedProfile) return storedProfile

  const profile = createDefaultProfile(ownerId, clock.getNow())
  await putProfile(keyValueStorage, profile)
  return profile
}
