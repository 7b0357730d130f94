import type { Language } from "@/lib/i18n/languages"
import type { Archetype } from "@/lib/records/schemas/profile"

import { de } from "./locales/de"
import { en, type Messages } from "./locales/en"
import { es } from "./locales/es"
import { fr } from "./locales/fr"

export type DailyMessage = {
  /** The same in every language. */
  id: string
  archetype: Archetype | "any"
  text: string
  locale: Language
}

const MESSAGES_BY_LANGUAGE: Record<Language, Messages> = { en, de, es, fr }

function listMessages(archetype: DailyMessage["archetype"], locale: Language): DailyMessage[] {
  return Object.entries(MESSAGES_BY_LANGUAGE[locale][archetype]).map(([key, text]) => ({
    id: `${archetype}.${key}`,
    archetype,
    text,
    locale,
  }))
}

/** Sorted by id, so that an index selects the same message in every language. */
export function getMessagePool(archetype: Archetype, language: Language): DailyMessage[] {
  const messages = [...listMessages(archetype, language), ...listMessages("any", language)]
  return messages.sort((first, second) => (first.id < second.id ? -1 : 1))
}
