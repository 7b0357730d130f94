import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
    restored: "Aquí tienes tu entrada sin terminar.",
    errors: {
      saveFailed:
        "No se ha podido guardar. Todo lo que has escrito sigue aquí; inténtalo de nuevo.",
      writeFailed:
        "Tus cambios no se conservan mientras escribes. Puede que al teléfono le falte espacio.",
      discardFailed: "No se han podido descartar los cambios, así que quizá vuelvas a verlos.",
    },
    discard: {
      title: "¿Descartar los cambios?",
      body: "Lo que has cambiado aquí aún no está guardado.",
    },
    conflict: {
      title: {
        reading: "Tienes otra lectura sin terminar",
        deck: "Tienes otra baraja sin terminar",
      },
      body: "Tiene cambios sin guardar. ¿Quieres terminarla primero?",
      resume: "Terminarla primero",
      discard: "Descartar esos cambios",
    },
    missing: "Esto ya no está en tu diario",
  },
  formats: {
    bold: "Negrita",
    italic: "Cursiva",
    unorderedList: "Lista con viñetas",
    orderedList: "Lista numerada",
    blockQuote: "Cita",
  },
  hideKeyboard: "Ocultar el teclado",
  editTitle: "Editar lectura",
  time: "Fecha y hora",
  question: "Pregunta",
  questionPlaceholder: "¿Qué has preguntado?",
  type: "Tipo de lectura",
  spreads: {
    custom: "Propia",
    title: "Mis tiradas",
    cardCount_one: "{{count}} carta",
    cardCount_other: "{{count}} cartas",
  },
  customTypeLabel: "Nombre de la tirada",
  customTypePlaceholder: "Ponle nombre para repetirla",
  interpretationPlaceholder: "¿Qué te dicen las cartas?",
  outcome: "Qué pasó",
  deck: {
    title: "Baraja",
    choose: "Elegir baraja",
    none: "Sin baraja",
    other: "Escribir otro nombre",
    nameTitle: "¿Qué baraja has usado?",
    name: "Nombre de la baraja",
  },
  slots: {
    number: "Carta {{number}}",
    choose: "Elegir carta",
    add: "Añadir una carta",
  },
  extraCards: {
    title: "Carta extra",
  },
  positions: {
    past: "Pasado",
    present: "Presente",
    future: "Futuro",
    situation: "La situación",
    challenge: "El reto",
    root: "La raíz",
    recentPast: "Lo que queda atrás",
    goal: "Lo que busco",
    nearFuture: "Lo que viene",
    self: "Yo",
    environment: "Mi entorno",
    hopesAndFears: "Esperanzas y temores",
    result: "Adónde lleva",
  },
  followUp: {
    add: "Volver a mirar más adelante",
    title: "¿Cuándo quieres volver a mirar?",
    scheduled: "Volver a mirar: {{date}}",
    inOneWeek: "Dentro de una semana",
    inFourWeeks: "Dentro de cuatro semanas",
    pickDate: "Elegir un día",
    remove: "No volver a mirar",
  },
  quota: {
    title: "Sin lecturas gratuitas por ahora",
    body: "Podrás guardar la siguiente el {{date}}, o ahora con Premium.",
  },
  dormantNotice:
    "Esta fecha es de hace más de 30 días. La lectura se guardará y descansará hasta que tengas Premium.",
}
