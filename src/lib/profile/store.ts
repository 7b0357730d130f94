import { create } from "zustand"

import type { Services } from "@/lib/services"

import { createDefaultProfile } from "./defaults"
import type { Profile, ProfileContent } from "./schema"
import { findProfile, putProfile, saveProfileChanges } from "./storage"

type ProfileServices = Pick<Services, "keyValueStorage" | "clock">
type ProfileState = { profile: Profile | null }

const useProfileStore = create<ProfileState>(() => ({ profile: null }))

export function useProfile(): ProfileContent {
  return useProfileStore(selectProfile).content
}

export async function loadProfile(services: ProfileServices, ownerId: string): Promise<void> {
  const { keyValueStorage, clock } = services
  let profile = await findProfile(keyValueStorage, ownerId)
  if (!profile) {
    profile = createDefaultProfile(ownerId, clock.getNow())
    await putProfile(keyValueStorage, profile)
  }
  useProfileStore.setState({ profile })
}

export async function updateProfile(
  { keyValueStorage, clock }: ProfileServices,
  changes: Partial<ProfileContent>,
): Promise<void> {
  const baseProfile = selectProfile(useProfileStore.getState())
  const profile = await saveProfileChanges(keyValueStorage, baseProfile, changes, clock.getNow())
  useProfileStore.setState({ profile })
}

function selectProfile({ profile }: ProfileState): Profile {
  if (!profile) throw new Error("The profile was read before loadProfile completed")
  return profile
}
