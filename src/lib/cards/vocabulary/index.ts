import type { Language } from "@/lib/i18n/languages"

import { de } from "./de"
import { en } from "./en"
import { es } from "./es"
import { fr } from "./fr"
import type { Vocabulary } from "./types"

export const VOCABULARIES: Record<Language, Vocabulary> = { en, de, es, fr }
