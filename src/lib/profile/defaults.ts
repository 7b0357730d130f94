import { v4 as createUuid } from "uuid"

import { i18n } from "@/lib/i18n/i18n"
import { createRecordMetadata } from "@/lib/records/localWrite"
import type { Profile } from "@/lib/records/types"

export const DEFAULT_PREFERENCES = {
  archetype: "wanderer",
  pace: "weekly",
  reminderTime: "08:00",
} as const

export function createDefaultProfile(ownerId: string, now: Date): Profile {
  return {
    ...createRecordMetadata(ownerId, ownerId, now),
    recordType: "profile",
    content: {
      id: createUuid(),
      penName: i18n.t("profile.defaultPenName"),
      ...DEFAULT_PREFERENCES,
      locale: i18n.language,
    },
  }
}
