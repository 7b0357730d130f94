import type { Translations } from "../en"

export const calendar: Translations["calendar"] = {
  previous: {
    month: "Mes anterior",
    year: "Año anterior",
  },
  next: {
    month: "Mes siguiente",
    year: "Año siguiente",
  },
  chooseMonth: "Ir a un mes",
  emptyDay: "No hay lecturas este día.",
  showMore: "Mostrar más lecturas",
  futureDay: "Este día aún está por llegar.",
  newReading: "Nueva lectura en este día",
  locked: {
    title: "Tus lecturas, día a día",
    body: "Con Premium verás cada lectura en su día, junto a las fases de la luna.",
  },
}
