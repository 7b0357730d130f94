import type { Translations } from "../en"

export const tabs: Translations["tabs"] = {
  home: "Start",
  journal: "Tagebuch",
  calendar: "Kalender",
  statistics: "Muster",
  decks: "Decks",
}
