import type { Translations } from "../en"

export const onboarding: Translations["onboarding"] = {}
