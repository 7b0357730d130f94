import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {}
