import type { Translations } from "../en"

export const appLock: Translations["appLock"] = {}
