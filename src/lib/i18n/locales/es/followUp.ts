import type { Translations } from "../en"

export const followUp: Translations["followUp"] = {
  title: "Volver a mirar",
  due: "Hora de volver a mirar",
  question: "¿Qué pasó?",
  placeholder: "¿Cómo resultó todo? ¿Qué ves ahora?",
  interpretation: "Lo que escribiste entonces",
  hint: "Cuando quieras, anota cómo resultó todo.",
  write: "Anotarlo",
  revise: "Seguir escribiendo",
  postpone: {
    action: "Más tarde",
    tomorrow: "Mañana",
    dormant: "para entonces esta lectura descansará",
  },
  anniversary: {
    overline: "Un día como hoy",
    title_one: "Hace un año",
    title_other: "Hace {{count}} años",
  },
}
