import type { Translations } from "../en"

export const editor: Translations["editor"] = {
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
    choose: "Elegir carta",
  },
  questionStarters: {
    open: [
      "¿Qué pide mi atención?",
      "¿Qué no estoy viendo?",
      "¿Qué me ayudaría hoy?",
      "¿Qué puedo soltar?",
    ],
    closed: ["¿Es el momento?", "¿Doy el paso?", "¿Debería esperar?"],
  },
  card: {
    previous: "Carta anterior",
    next: "Carta siguiente",
    options: "Opciones de la carta",
    note: "Nota sobre {{name}}",
    notePlaceholder: "¿Qué dice aquí esta carta?",
    removal: {
      title: "¿Quitar la carta y su nota?",
      body: "Para conservar la nota, elige otra carta en su lugar.",
    },
  },
  extraCards: {
    title: "Carta extra",
    add: "Añadir una carta extra",
    clarifier: {
      label: "Aclaración de {{name}}",
      description: "Dice más sobre la carta elegida",
    },
    jumper: {
      label: "Carta saltarina",
      description: "Se cayó al barajar",
    },
    bottom: {
      label: "Fondo de la baraja",
      description: "Lo que hay bajo la lectura",
    },
    position: {
      label: "Una posición más",
      description: "Pasa a formar parte de la tirada",
    },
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
    add: "Volver a mirar",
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
