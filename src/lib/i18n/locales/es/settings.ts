import type { Translations } from "../en"

export const settings: Translations["settings"] = {}
