import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  Home: "Accueil",
  Journal: "Journal",
  Calendar: "Calendrier",
  Statistics: "Tendances",
  Decks: "Jeux",
}
