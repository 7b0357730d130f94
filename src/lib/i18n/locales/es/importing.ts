import type { Translations } from "../en"

export const importing: Translations["importing"] = {}
