import type { Translations } from "../en"

export const journal: Translations["journal"] = {
  title: "Diario",
  search: "Preguntas, cartas, notas",
  deckFilter: {
    title: "Baraja",
    all: "Todas las barajas",
    notInCollection: "No está en tu colección",
  },
  favorites: "Favoritas",
  cardPage: "Significado e historial",
  filters: {
    title: "Filtros",
    type: "Tipo de lectura",
    shortType: "Tipo",
    locked: "Tipo de lectura, bloqueado",
    querent: "Para quién fue",
    ownReadings: "Para mí",
    moonPhase: "Fase lunar",
    dates: "Fechas",
    startDate: "Desde",
    endDate: "Hasta",
    clearDates: "Quitar las fechas",
    reset: "Restablecer",
    show_one: "Ver {{count}} lectura",
    show_other: "Ver {{count, number}} lecturas",
  },
  dormant: {
    title_one: "{{count}} lectura anterior descansa",
    title_other: "{{count, number}} lecturas anteriores descansan",
    body_one: "Está a salvo y despierta con Premium.",
    body_other: "Están a salvo y despiertan con Premium.",
  },
  noMatches: {
    favoriteBody: "Toca la estrella de una lectura para tenerla a mano.",
    title: "Ninguna lectura coincide",
    body: "Prueba con menos palabras o con otro filtro.",
    action: "Ver todas las lecturas",
  },
  empty: {
    title: "Aquí se reúnen tus lecturas",
    body: "Anota una y vuelve a encontrarla por cualquier palabra, carta o baraja.",
    action: "Anotar una lectura",
  },
}
