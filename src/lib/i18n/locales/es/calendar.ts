import type { Translations } from "../en"

export const calendar: Translations["calendar"] = {}
