import type { Translations } from "../en"

export const statistics: Translations["statistics"] = {}
