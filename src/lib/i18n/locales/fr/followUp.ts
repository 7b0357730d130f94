import type { Translations } from "../en"

export const followUp: Translations["followUp"] = {}
