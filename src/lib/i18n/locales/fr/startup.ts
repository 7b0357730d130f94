import type { Translations } from "../en"

export const startup: Translations["startup"] = {}
