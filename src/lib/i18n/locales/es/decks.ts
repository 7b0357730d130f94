import type { Translations } from "../en"

export const decks: Translations["decks"] = {
  title: "Barajas",
  add: "Añadir una baraja",
  statuses: {
    owned: "Mis barajas",
    wished: "Lista de deseos",
  },
  kinds: {
    tarot: "Tarot",
    oracle: "Oráculo",
  },
  empty: {
    owned: {
      title: "Un estante para tus barajas",
      body: "Añade las barajas que usas y las tendrás a mano en cada lectura.",
      action: "Añadir mi primera baraja",
    },
    wished: {
      title: "¿Le has echado el ojo a una baraja?",
      body: "Guárdala aquí hasta que llegue a tus manos.",
      action: "Añadir a la lista de deseos",
    },
  },
  editor: {
    newTitle: "Nueva baraja",
    editTitle: "Editar baraja",
    name: "Nombre de la baraja",
    status: "Colección",
    kind: "Tipo",
    cardSystem: "Nombres de las cartas",
    majorsOnly: "Solo arcanos mayores",
    majorsOnlyHint: "Usas 22 cartas en vez de 78.",
    cardCount: "Número de cartas",
    optional: "Opcional",
    cardCountHint: "Así verás en Patrones si una carta sale más de lo que cabe esperar por azar.",
    photos: "Fotos",
    coverHint: "La primera foto es la portada.",
    themes: "Temas",
    themePlaceholder: "Por ejemplo, naturaleza",
    addTheme: "Añadir tema",
    removeTheme: "Quitar {{theme}}",
    themeLimits: "Hasta {{maxCount}} temas de {{maxLength}} caracteres como máximo.",
    notes: "Notas",
    notesPlaceholder: "De dónde viene, cómo te habla…",
    markAcquired: "Marcar como adquirida",
    saved: "Baraja guardada",
  },
  meaning: {
    own: "Mi significado",
    upright: "Significado",
    reversed: "Significado invertido",
  },
}
