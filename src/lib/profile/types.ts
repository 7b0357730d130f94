import type { ProfileContent } from "@/lib/records/schemas/profile"
import type { Profile } from "@/lib/records/types"

/** The fields that onboarding asks for. */
export const CHOICE_FIELDS = ["penName", "archetype", "pace", "reminderTime"] as const

export type ChoiceField = (typeof CHOICE_FIELDS)[number]
export type ProfileField = keyof ProfileContent

/** An account's profile has the `syncState` "local" until it is merged with the server's. */
export type StoredProfile = Profile & {
  /** The fields that the user has set on this device, even to the default value. */
  chosenFields: ProfileField[]
  /** The fields whose change the server has not accepted yet. */
  changedFields: ProfileField[]
}

export function listProfileFields(values: Partial<ProfileContent>): ProfileField[] {
  return Object.keys(values) as ProfileField[]
}
