import type { Translations } from "../en"

export const cards: Translations["cards"] = {}
