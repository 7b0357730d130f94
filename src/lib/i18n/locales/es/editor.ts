import type { Translations } from "../en"

export const editor: Translations["editor"] = {}
