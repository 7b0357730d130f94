import type { Translations } from "../en"

export const calendar: Translations["calendar"] = {
  previous: {
    month: "Mois précédent",
    year: "Année précédente",
  },
  next: {
    month: "Mois suivant",
    year: "Année suivante",
  },
  chooseMonth: "Aller à un mois",
  emptyDay: "Aucun tirage ce jour-là.",
  showMore: "Afficher plus de tirages",
  futureDay: "Ce jour est encore à venir.",
  newReading: "Nouveau tirage à cette date",
  locked: {
    title: "Jour après jour",
    body: "Avec Premium, retrouve chaque tirage à sa date, au fil des lunes.",
  },
}
