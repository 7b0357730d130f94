import type { Translations } from "../en"

export const reading: Translations["reading"] = {
  types: {
    single: "Una carta",
    three: "Tres cartas",
    celtic_cross: "Cruz celta",
    yes_no: "Sí / No",
    custom: "Tirada propia",
  },
  new: "Nueva lectura",
  moreCards: "{{names}} y {{remainingCount}} más",
  interpretation: "Interpretación",
  cards: "Cartas",
  notes: "Notas",
  photos: "Fotos",
  reversed: "Invertida",
  cardNumber: "Carta {{number}}",
  deletion: {
    title: "¿Eliminar esta lectura?",
    body: "Sus cartas, textos y fotos se irán con ella. No se puede deshacer.",
    confirm: "Eliminar lectura",
    success: "Lectura eliminada",
  },
  notFound: {
    title: "Esta lectura ya no está aquí",
    body: "Se ha eliminado, aquí o en otro dispositivo.",
    action: "Abrir el diario",
  },
  dormant: {
    title: "Esta lectura descansa",
    body: "Tiene más de 30 días. Está a salvo y despierta con Premium.",
    savedTitle: "Guardada. Descansará cuando salgas de esta página.",
  },
}
