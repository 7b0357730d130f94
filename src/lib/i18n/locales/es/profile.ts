import type { Translations } from "../en"

export const profile: Translations["profile"] = {
  defaultPenName: "Caminante",
}
