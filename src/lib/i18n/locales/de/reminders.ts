import type { Translations } from "../en"

export const reminders: Translations["reminders"] = {}
