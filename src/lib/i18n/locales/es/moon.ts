import type { Translations } from "../en"

export const moon: Translations["moon"] = {
  new: "Luna nueva",
  waxingCrescent: "Luna creciente",
  firstQuarter: "Cuarto creciente",
  waxingGibbous: "Gibosa creciente",
  full: "Luna llena",
  waningGibbous: "Gibosa menguante",
  lastQuarter: "Cuarto menguante",
  waningCrescent: "Luna menguante",
}
