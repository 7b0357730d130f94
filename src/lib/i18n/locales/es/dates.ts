import type { Translations } from "../en"

export const dates: Translations["dates"] = {}
