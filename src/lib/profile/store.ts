import { create } from "zustand"
import { useShallow } from "zustand/shallow"

import type { ProfileContent } from "@/lib/records/schemas/profile"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import type { Profile } from "@/lib/records/types"
import type { Services } from "@/lib/services"

import { createDefaultProfile } from "./defaults"
import { findProfile, putProfile, runWithProfileLock, saveProfileChanges } from "./storage"

type ProfileServices = Pick<Services, "keyValueStorage" | "clock">
type ProfileState = { ownerId: string; profile: Profile | null }

const useProfileStore = create<ProfileState>(() => ({ ownerId: GUEST_OWNER_ID, profile: null }))

export function useProfile(): ProfileContent {
  const content = useProfileStore(useShallow(state => state.profile?.content))
  if (!content) throw new Error("useProfile was called before loadProfile completed")
  return content
}

/** False until a change has been saved, on this device or another. */
export function isProfileEdited(): boolean {
  const { profile } = useProfileStore.getState()
  return profile?.updatedAt !== profile?.createdAt
}

export function loadProfile(services: ProfileServices, ownerId: string): Promise<void> {
  return runWithProfileLock(async () => {
    useProfileStore.setState({ ownerId, profile: await findOrCreateProfile(services, ownerId) })
  })
}

export function updateProfile(
  services: ProfileServices,
  changes: Partial<ProfileContent>,
): Promise<void> {
  const { keyValueStorage, clock } = services
  const { ownerId } = useProfileStore.getState()
  return runWithProfileLock(async () => {
    const baseProfile = await findOrCreateProfile(services, ownerId)
    const profile = await saveProfileChanges(keyValueStorage, baseProfile, changes, clock.getNow())
    useProfileStore.setState({ profile })
  })
}

/** An unedited profile keeps its version, so that `isProfileEdited` stays false. */
export function updateProfileLocale(services: ProfileServices, locale: string): Promise<void> {
  if (isProfileEdited()) return updateProfile(services, { locale })

  const { ownerId } = useProfileStore.getState()
  return runWithProfileLock(async () => {
    const baseProfile = await findOrCreateProfile(services, ownerId)
    const profile = { ...baseProfile, content: { ...baseProfile.content, locale } }
    await putProfile(services.keyValueStorage, profile)
    useProfileStore.setState({ profile })
  })
}

/** An account uses the guest's profile until its first complete pull has supplied its own. */
async function findOrCreateProfile(
  { keyValueStorage, clock }: ProfileServices,
  ownerId: string,
): Promise<Profile> {
  const storedProfile =
    (await findProfile(keyValueStorage, ownerId)) ??
    (await findProfile(keyValueStorage, GUEST_OWNER_ID))
  if (storedProfile) return storedProfile

  const profile = createDefaultProfile(GUEST_OWNER_ID, clock.getNow())
  await putProfile(keyValueStorage, profile)
  return profile
}
