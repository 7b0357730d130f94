import type { Translations } from "../en"

export const drafts: Translations["drafts"] = {
  restored: "Dein angefangener Eintrag ist wieder da.",
  errors: {
    saveFailed:
      "Das ließ sich nicht speichern. Alles, was du geschrieben hast, ist noch da. Bitte versuch es noch einmal.",
    writeFailed:
      "Deine Änderungen werden beim Schreiben nicht festgehalten. Vielleicht ist der Speicher voll.",
    discardFailed:
      "Die Änderungen ließen sich nicht verwerfen. Vielleicht siehst du sie noch einmal.",
  },
  discard: {
    title: "Änderungen verwerfen?",
    body: "Was du hier geändert hast, ist noch nicht gespeichert.",
  },
  missing: "Das ist nicht mehr in deinem Tagebuch",
  close: {
    title: "Später weitermachen?",
    body: "Deine Änderungen sind noch nicht gespeichert. Wenn du sie aufhebst, warten sie unter „Start“ auf dich.",
    keep: "Für später aufheben",
    kept: "Für später aufgehoben",
  },
  labels: {
    reading: "Angefangene Legung",
    deck: "Angefangenes Deck",
    deckCard: "Angefangene Karte",
    cardList: "Angefangene Kartenliste",
    spread: "Angefangenes Legemuster",
    profile: "Angefangenes Profil",
    edit: "Offene Änderungen",
  },
  resume: "Mach da weiter, wo du warst",
}
