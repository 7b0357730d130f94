import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  quota: {
    unused: "Tirages restants : {{remainingCount}} sur {{limit}}",
    renewing: "Tirages restants : {{remainingCount}} sur {{limit}}, un autre le {{date}}",
    hint: "Présente ce qu’offre Premium",
  },
}
