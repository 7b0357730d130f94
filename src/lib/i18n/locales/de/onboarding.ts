import type { Translations } from "../en"

export const onboarding: Translations["onboarding"] = {
  progress: "Schritt {{step}} von {{stepCount}}",
  welcome: {
    title: "Willkommen bei Duskleaf",
    body: "Ein privates Tagebuch für die Karten, die du ziehst.",
  },
  PenName: {
    title: "Wie dürfen wir dich nennen?",
    body: "Jeder Name passt. Du brauchst kein Konto.",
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
