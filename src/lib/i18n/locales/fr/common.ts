import type { Translations } from "../en"

export const common: Translations["common"] = {}
