import type { Translations } from "../en"

export const settings: Translations["settings"] = {
  title: "Einstellungen",
  edit: "Ändern",
  editProfile: "Profil ändern",
  sections: {
    account: "Konto",
    practice: "Dein Ritual",
    journal: "Dein Tagebuch",
  },
  appearance: "Darstellung",
  appearances: {
    system: "System",
    light: "Hell",
    dark: "Dunkel",
  },
  language: "Sprache",
  systemLanguage: "System",
  dataTransfer: "Export und Import",
  version: "Duskleaf {{version}}",
  legal: { terms: "Nutzungsbedingungen", privacy: "Datenschutz" },
  saveFailed: "Die Änderung wurde nicht gespeichert. Bitte versuch es noch einmal.",
  erase: {
    label: "Mein Tagebuch löschen",
    title: "Dein Tagebuch löschen?",
    body: "Alle Legungen, Decks, Fotos und Entwürfe dieses Tagebuchs werden vom Handy gelöscht, auch ruhende Legungen. Das lässt sich nicht rückgängig machen.",
    exportFirst: "Erst exportieren",
    confirm: "Alles löschen",
    done: "Dein Tagebuch wurde gelöscht.",
    failed: "Dein Tagebuch wurde nicht vollständig gelöscht. Bitte versuch es noch einmal.",
  },
}
