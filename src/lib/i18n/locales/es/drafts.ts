import type { Translations } from "../en"

export const drafts: Translations["drafts"] = {
  restored: "Aquí tienes tu entrada sin terminar.",
  errors: {
    saveFailed: "No se ha podido guardar. Todo lo que has escrito sigue aquí; inténtalo de nuevo.",
    writeFailed:
      "Tus cambios no se conservan mientras escribes. Puede que al teléfono le falte espacio.",
    discardFailed: "No se han podido descartar los cambios, así que quizá vuelvas a verlos.",
  },
  discard: {
    title: "¿Descartar los cambios?",
    body: "Lo que has cambiado aquí aún no está guardado.",
  },
  missing: "Esto ya no está en tu diario",
  close: {
    title: "¿Lo terminas más tarde?",
    body: "Tus cambios aún no están guardados. Si los conservas, te esperarán en Inicio.",
    keep: "Dejar para más tarde",
    kept: "Queda para más tarde",
  },
  labels: {
    reading: "Lectura sin terminar",
    deck: "Baraja sin terminar",
    deckCard: "Carta sin terminar",
    cardList: "Lista de cartas sin terminar",
    spread: "Tirada sin terminar",
    profile: "Perfil sin terminar",
    edit: "Cambios sin guardar",
  },
  resume: "Sigue donde lo dejaste",
}
