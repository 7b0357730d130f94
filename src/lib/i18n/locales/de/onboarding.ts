import type { Translations } from "../en"

export const onboarding: Translations["onboarding"] = {
  progress: "Schritt {{step}} von {{stepCount}}",
  welcome: {
    title: "Willkommen bei Duskleaf",
    body: "Ein privates Tagebuch für die Karten, die du ziehst.",
  },
  existingJournal: {
    link: "Sicherung oder Konto nutzen",
    backupLink: "Ich habe eine Sicherung",
    title: "Willkommen zurück",
    body: "Hol deine Legungen, deine Decks und deinen Namen auf dieses Handy.",
    backupDescription: "Aus einer gespeicherten Datei",
    signIn: "Anmelden",
    signInDescription: "Wenn dein Tagebuch in einem Konto liegt",
  },
  PenName: {
    title: "Wie dürfen wir dich nennen?",
    body: "Du brauchst dafür kein Konto.",
  },
  Archetype: {
    title: "Was passt am besten zu dir, {{penName}}?",
    body: "Deine Wahl prägt die tägliche Botschaft.",
  },
  Pace: {
    title: "Wie oft ziehst du gern Karten?",
    body: "Ganz ohne Druck. Du kannst das jederzeit ändern.",
  },
  ReminderTime: {
    title: "Wann dürfen wir dich erinnern?",
    body: "Was du schreibst, ist darin nie zu sehen.",
    change: "Uhrzeit ändern",
    confirm: "Erinnere mich",
    presets: {
      morning: "Morgens",
      midday: "Mittags",
      evening: "Abends",
    },
  },
}
