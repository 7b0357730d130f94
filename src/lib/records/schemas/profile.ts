import { z } from "zod"

import { createRequiredTextSchema } from "./fields"

export const ARCHETYPES = [
  "seer",
  "healer",
  "wanderer",
  "sage",
  "creator",
  "guardian",
  "mystic",
  "rebel",
] as const
export const PACES = ["daily", "several_weekly", "weekly"] as const
export const MAX_PEN_NAME_LENGTH = 30
const MAX_LOCALE_LENGTH = 35

/** The part of a profile that all of an account's devices share. */
export const profileContentSchema = z.object({
  id: z.uuid(),
  penName: createRequiredTextSchema(MAX_PEN_NAME_LENGTH),
  archetype: z.enum(ARCHETYPES),
  pace: z.enum(PACES),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  locale: z.string().max(MAX_LOCALE_LENGTH),
})

export type Archetype = (typeof ARCHETYPES)[number]
export type Pace = (typeof PACES)[number]
export type ProfileContent = z.infer<typeof profileContentSchema>
