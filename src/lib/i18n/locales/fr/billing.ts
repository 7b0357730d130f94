import type { Translations } from "../en"

export const billing: Translations["billing"] = {}
