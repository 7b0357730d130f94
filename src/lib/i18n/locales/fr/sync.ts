import type { Translations } from "../en"

export const sync: Translations["sync"] = {}
