import type { Translations } from "../en"

export const photos: Translations["photos"] = {}
