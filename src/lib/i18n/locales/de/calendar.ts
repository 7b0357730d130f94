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
  emptyDay: "Keine Legung an diesem Tag.",
  showMore: "Weitere Legungen anzeigen",
  futureDay: "Dieser Tag liegt noch vor dir.",
  newReading: "Neue Legung an diesem Tag",
  locked: {
    title: "Jeder Tag im Blick",
    body: "Mit Premium siehst du jede Legung an ihrem Tag, samt Mondphase.",
  },
}
