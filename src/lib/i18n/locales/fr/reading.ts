import type { Translations } from "../en"

export const reading: Translations["reading"] = {
  types: {
    single: "Une carte",
    three: "Trois cartes",
    celtic_cross: "Croix celtique",
    yes_no: "Oui / Non",
    custom: "Disposition libre",
  },
  new: "Nouveau tirage",
  moreCards: "{{names}} et {{remainingCount}} autres",
  interpretation: "Interprétation",
  cards: "Cartes",
  notes: "Notes",
  photos: "Photos",
  reversed: "Renversée",
  cardNumber: "Carte {{number}}",
  deletion: {
    title: "Supprimer ce tirage ?",
    body: "Ses cartes, ses textes et ses photos partiront avec lui. C’est définitif.",
    confirm: "Supprimer le tirage",
    success: "Tirage supprimé",
  },
  notFound: {
    title: "Ce tirage n’est plus là",
    body: "Il a été supprimé, ici ou sur un autre appareil.",
    action: "Ouvrir le journal",
  },
  dormant: {
    title: "Ce tirage est en sommeil",
    body: "Il date de plus de 30 jours. Il est à l’abri et se réveille avec Premium.",
    savedTitle: "Enregistré. Il se mettra en sommeil quand tu quitteras cette page.",
  },
}
