import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  Home: "Start",
  Journal: "Tagebuch",
  Calendar: "Kalender",
  Statistics: "Muster",
  Decks: "Decks",
}
