import type { Translations } from "../en"

export const validation: Translations["validation"] = {}
