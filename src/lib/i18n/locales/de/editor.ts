import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
    restored: "Dein angefangener Eintrag ist wieder da.",
    errors: {
      saveFailed:
        "Das ließ sich nicht speichern. Alles, was du geschrieben hast, ist noch da. Versuch es bitte noch einmal.",
      writeFailed:
        "Deine Änderungen werden beim Schreiben nicht festgehalten. Vielleicht ist der Speicher voll.",
    },
    discard: {
      title: "Änderungen verwerfen?",
      body: "Was du hier geändert hast, ist noch nicht gespeichert.",
    },
    conflict: {
      title: {
        reading: "Eine andere Legung ist noch offen",
        deck: "Ein anderes Deck ist noch offen",
      },
      body: "Dort gibt es ungespeicherte Änderungen. Möchtest du zuerst dort weitermachen?",
      resume: "Dort weitermachen",
      discard: "Diese Änderungen verwerfen",
    },
    missing: "Das ist nicht mehr in deinem Tagebuch",
  },
  formats: {
    bold: "Fett",
    italic: "Kursiv",
    unorderedList: "Aufzählung",
    orderedList: "Nummerierte Liste",
    blockQuote: "Zitat",
  },
}
