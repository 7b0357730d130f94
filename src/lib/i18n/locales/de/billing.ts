import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  quota: {
    unused: "Noch {{remainingCount}} von {{limit}} Legungen",
    renewing: "Noch {{remainingCount}} von {{limit}} Legungen, mehr ab {{date}}",
    hint: "Zeigt, was Premium bietet",
  },
}
