import type { Translations } from "../en"

export const deletion: Translations["deletion"] = {
  confirmation: {
    titles: {
      reading: "Supprimer ce tirage ?",
      deck: "Supprimer ce jeu ?",
      deckCard: "Supprimer cette carte ?",
      spread: "Supprimer cette disposition ?",
      copy: "Supprimer cette copie ?",
    },
    effects: {
      reading: "Ses cartes, ses textes et ses photos partiront avec lui.",
      deck: "Tes tirages restent, avec le nom du jeu et les cartes que tu as tirées.",
      deckCard: "Tes tirages gardent la carte. Ta signification et ta photo seront supprimées.",
      spread: "Tes tirages gardent leur disposition.",
      copy: "L’autre version reste dans ton journal.",
    },
    body: "{{effect}} Tu as 30 jours pour changer d’avis, dans Réglages, sous « Supprimés récemment ».",
    actions: {
      reading: "Supprimer le tirage",
      deck: "Supprimer le jeu",
      deckCard: "Supprimer la carte",
      spread: "Supprimer la disposition",
      copy: "Supprimer la copie",
    },
  },
  deleted: {
    reading: "Tirage supprimé",
    deck: "Jeu supprimé",
    deckCard: "Carte supprimée",
    spread: "Disposition supprimée",
  },
  undo: "Annuler",
  restore: "Restaurer",
  restored: "De retour dans ton journal",
  restoredDormant: "Restauré. Il reste en sommeil jusqu’à ce que tu aies Premium.",
  list: {
    title: "Supprimés récemment",
    introduction: "Ce que tu supprimes attend ici 30 jours, au cas où tu changerais d’avis.",
    emptyTitle: "Rien de supprimé récemment",
    remainingDays_one: "Encore {{count}} jour",
    remainingDays_other: "Encore {{count}} jours",
    dormantReading: "Tirage en sommeil",
    types: {
      deck: "Jeu",
      deckCard: "Carte",
      spread: "Disposition",
    },
  },
  erasure: {
    action: "Effacer",
    title: "Effacer pour de bon ?",
    body: "Ses textes et ses photos seront effacés de ce téléphone. C’est définitif.",
    accountBody:
      "Ses textes et ses photos seront effacés de ce téléphone, puis de ton compte et de tes autres appareils à la prochaine synchronisation. C’est définitif.",
    confirm: "Effacer pour de bon",
    success: "Effacé pour de bon",
  },
}
