import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  Home: "Inicio",
  Journal: "Diario",
  Calendar: "Calendario",
  Statistics: "Patrones",
  Decks: "Barajas",
}
