import { v4 as createUuid } from "uuid"

import { i18n } from "@/lib/i18n/i18n"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { profileContentSchema, type ProfileContent } from "@/lib/records/schemas/profile"

import type { StoredProfile } from "./types"

export const DEFAULT_PREFERENCES = {
  archetype: "wanderer",
  pace: "weekly",
  reminderTime: "08:00",
} as const

export function createDefaultProfile(ownerId: string, now: Date): StoredProfile {
  return {
    ...createRecordMetadata(ownerId, ownerId, now),
    // The earliest time, so that a push cannot replace a profile that the account already has.
    updatedAt: new Date(0).toISOString(),
    syncState: "local",
    recordType: "profile",
    content: {
      id: createUuid(),
      penName: i18n.t("profile.defaultPenName"),
      ...DEFAULT_PREFERENCES,
      locale: i18n.language,
    },
    chosenFields: [],
    changedFields: [],
  }
}

/** Replaces each enum value that only a later app version defines with its default. */
export function replaceUnknownValues(content: ProfileContent): ProfileContent {
  const { archetype, pace } = profileContentSchema.shape
  return {
    ...content,
    archetype: archetype.catch(DEFAULT_PREFERENCES.archetype).parse(content.archetype),
    pace: pace.catch(DEFAULT_PREFERENCES.pace).parse(content.pace),
  }
}
