import type { Translations } from "../en"

export const decks: Translations["decks"] = {
  title: "Jeux",
  add: "Ajouter un jeu",
  statuses: {
    owned: "Mes jeux",
    wished: "Liste d’envies",
  },
  kinds: {
    tarot: "Tarot",
    oracle: "Oracle",
  },
  empty: {
    owned: {
      title: "Une étagère pour tes jeux",
      body: "Ajoute les jeux que tu utilises pour les avoir sous la main à chaque tirage.",
      action: "Ajouter mon premier jeu",
    },
    wished: {
      title: "Un jeu te fait envie ?",
      body: "Garde-le ici en attendant qu’il arrive chez toi.",
      action: "Ajouter à la liste d’envies",
    },
  },
  editor: {
    newTitle: "Nouveau jeu",
    editTitle: "Modifier le jeu",
    name: "Nom du jeu",
    status: "Collection",
    kind: "Type",
    cardSystem: "Noms des cartes",
    majorsOnly: "Arcanes majeurs seuls",
    majorsOnlyHint: "Tu tires parmi 22 cartes au lieu de 78.",
    cardCount: "Nombre de cartes",
    optional: "Facultatif",
    cardCountHint:
      "Tu verras ainsi dans Tendances si une carte sort plus souvent que ne le veut le hasard.",
    photos: "Photos",
    coverHint: "La première photo sert de couverture.",
    themes: "Thèmes",
    themePlaceholder: "Par exemple, nature",
    addTheme: "Ajouter le thème",
    removeTheme: "Retirer {{theme}}",
    themeLimits: "Jusqu’à {{maxCount}} thèmes de {{maxLength}} caractères au plus.",
    notes: "Notes",
    notesPlaceholder: "D’où il vient, comment il te parle…",
    markAcquired: "Marquer comme acquis",
    saved: "Jeu enregistré",
  },
  meaning: {
    own: "Ma signification",
    upright: "Signification",
    reversed: "Signification renversée",
  },
}
