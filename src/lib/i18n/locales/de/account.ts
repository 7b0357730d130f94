import type { Translations } from "../en"

export const account: Translations["account"] = {}
