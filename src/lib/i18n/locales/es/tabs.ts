import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  home: "Inicio",
  journal: "Diario",
  calendar: "Calendario",
  statistics: "Patrones",
  decks: "Barajas",
}
