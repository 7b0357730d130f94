import type { Translations } from "../en"

export const decks: Translations["decks"] = {}
