import type { Translations } from "../en"

export const journal: Translations["journal"] = {}
