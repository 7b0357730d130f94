import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  home: "Accueil",
  journal: "Journal",
  calendar: "Calendrier",
  statistics: "Tendances",
  decks: "Jeux",
}
