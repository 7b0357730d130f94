import type { Translations } from "../en"

export const moon: Translations["moon"] = {
  new: "Neumond",
  waxingCrescent: "Zunehmende Sichel",
  firstQuarter: "Erstes Viertel",
  waxingGibbous: "Zunehmender Mond",
  full: "Vollmond",
  waningGibbous: "Abnehmender Mond",
  lastQuarter: "Letztes Viertel",
  waningCrescent: "Abnehmende Sichel",
}
