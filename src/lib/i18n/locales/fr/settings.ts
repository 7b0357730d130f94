import type { Translations } from "../en"

export const settings: Translations["settings"] = {
  title: "Réglages",
  edit: "Modifier",
  editProfile: "Modifier le profil",
  sections: {
    account: "Compte",
    practice: "Pratique",
    journal: "Ton journal",
  },
  appearance: "Apparence",
  appearances: {
    system: "Système",
    light: "Clair",
    dark: "Sombre",
  },
  language: "Langue",
  systemLanguage: "Système",
  dataTransfer: "Exporter et importer",
  version: "Duskleaf {{version}}",
  legal: { terms: "Conditions d’utilisation", privacy: "Confidentialité" },
  saveFailed: "La modification n’a pas été enregistrée. Réessaie.",
  erase: {
    label: "Effacer mon journal",
    title: "Effacer ton journal ?",
    body: "Tous les tirages, jeux, photos et brouillons de ce journal seront effacés du téléphone, même les tirages en sommeil. C’est définitif.",
    exportFirst: "Exporter d’abord une copie",
    confirm: "Tout effacer",
    done: "Ton journal a été effacé.",
    failed: "Ton journal n’a pas pu être entièrement effacé. Réessaie.",
  },
}
