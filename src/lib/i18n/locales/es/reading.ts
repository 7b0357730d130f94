import type { Translations } from "../en"

export const reading: Translations["reading"] = {}
