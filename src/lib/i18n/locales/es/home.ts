import type { Translations } from "../en"

export const home: Translations["home"] = {
  greetings: {
    welcome: "Hola, {{penName}}",
    morning: "Buenos días, {{penName}}",
    afternoon: "Buenas tardes, {{penName}}",
    evening: "Buenas tardes, {{penName}}",
    night: "Buenas noches, {{penName}}",
  },
  settings: "Ajustes",
  messageHeading: "Hoy · {{archetype}}",
  latestReadings: "Últimas lecturas",
  empty: {
    title: "Tu primera página te espera",
    dormantTitle: "Te espera una página nueva",
    body: "Saca una carta de una baraja que te guste y escribe lo que ves.",
  },
}
