import type { Translations } from "../en"

export const home: Translations["home"] = {}
