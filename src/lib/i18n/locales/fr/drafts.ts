import type { Translations } from "../en"

export const drafts: Translations["drafts"] = {
  restored: "Ton brouillon est de retour.",
  errors: {
    saveFailed: "L’enregistrement a échoué. Tout ce que tu as écrit est encore là, réessaie.",
    writeFailed:
      "Tes modifications ne sont pas conservées pendant que tu écris. Ce téléphone manque peut-être de place.",
    discardFailed: "Ces modifications n’ont pas pu être abandonnées. Tu les reverras peut-être.",
  },
  discard: {
    title: "Abandonner tes modifications ?",
    body: "Ce que tu as modifié ici n’est pas encore enregistré.",
  },
  missing: "Ceci n’est plus dans ton journal",
  close: {
    title: "Terminer plus tard ?",
    body: "Tes modifications ne sont pas encore enregistrées. Garde-les, et elles t’attendront sur l’Accueil.",
    keep: "Garder pour plus tard",
    kept: "Gardé pour plus tard",
  },
  labels: {
    reading: "Tirage en cours",
    deck: "Jeu en cours",
    deckCard: "Carte en cours",
    cardList: "Liste de cartes en cours",
    spread: "Disposition en cours",
    profile: "Profil en cours",
    edit: "Modifications en cours",
  },
  resume: "Reprends où tu en étais",
}
