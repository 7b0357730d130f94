import type { Translations } from "../en"

export const calendar: Translations["calendar"] = {
  previous: {
    month: "Voriger Monat",
    year: "Voriges Jahr",
  },
  next: {
    month: "Nächster Monat",
    year: "Nächstes Jahr",
  },
  chooseMonth: "Zu einem Monat springen",
  readingCount_one: "{{count}} Legung",
  readingCount_other: "{{count}} Legungen",
  emptyDay: "Keine Legungen an diesem Tag.",
  futureDay: "Dieser Tag liegt noch vor dir.",
  newReading: "Neue Legung an diesem Tag",
  locked: {
    title: "Deine Legungen, Tag für Tag",
    body: "Sieh, wann du Karten gezogen hast, mit Neu- und Vollmond. Der Kalender gehört zu Premium.",
  },
}
