import type { Translations } from "../en"

export const moon: Translations["moon"] = {}
