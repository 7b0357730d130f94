import type { Translations } from "../en"

export const moon: Translations["moon"] = {
  new: "Nouvelle lune",
  waxingCrescent: "Premier croissant",
  firstQuarter: "Premier quartier",
  waxingGibbous: "Gibbeuse croissante",
  full: "Pleine lune",
  waningGibbous: "Gibbeuse décroissante",
  lastQuarter: "Dernier quartier",
  waningCrescent: "Dernier croissant",
}
