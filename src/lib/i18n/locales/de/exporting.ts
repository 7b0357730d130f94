import type { Translations } from "../en"

export const exporting: Translations["exporting"] = {}
