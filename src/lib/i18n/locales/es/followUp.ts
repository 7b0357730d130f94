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
  earlierNotes: "Lo que has anotado después",
  schedule: "Recuérdamelo",
  scheduleAgain: "Mirar otra vez",
  dormant: {
    title: "Para entonces esta lectura descansará",
    body: "Sin Premium descansa desde el {{date}}, y una lectura que descansa no puede avisarte.",
    pickAgain: "Elegir un día anterior",
    keep: "Mantener este día",
  },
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
