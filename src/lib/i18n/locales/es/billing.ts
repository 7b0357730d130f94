import type { Translations } from "../en"

export const billing: Translations["billing"] = {
  quota: {
    unused: "{{remainingCount}} de {{limit}} lecturas disponibles",
    renewing: "{{remainingCount}} de {{limit}} lecturas disponibles, más el {{date}}",
    hint: "Muestra lo que ofrece Premium",
  },
}
