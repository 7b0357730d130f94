import type { Translations } from "../en"

export const cardPicker: Translations["cardPicker"] = {}
