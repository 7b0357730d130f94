import type { Translations } from "../en"

export const editor: Translations["editor"] = {
  draft: {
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
  hideKeyboard: "Tastatur ausblenden",
  editTitle: "Legung bearbeiten",
  time: "Datum und Uhrzeit",
  question: "Frage",
  questionPlaceholder: "Was hast du gefragt?",
  type: "Art der Legung",
  spreads: {
    custom: "Eigenes",
    title: "Meine Legemuster",
    cardCount_one: "{{count}} Karte",
    cardCount_other: "{{count}} Karten",
  },
  customTypeLabel: "Name des Legemusters",
  customTypePlaceholder: "Benennen und wiederverwenden",
  interpretationPlaceholder: "Was sagen dir die Karten?",
  outcome: "Was passiert ist",
  deck: {
    title: "Deck",
    choose: "Deck wählen",
    none: "Kein Deck",
    other: "Decknamen eingeben",
    nameTitle: "Welches Deck hast du benutzt?",
    name: "Name des Decks",
  },
  slots: {
    number: "Karte {{number}}",
    choose: "Karte wählen",
    add: "Karte hinzufügen",
  },
  extraCards: {
    title: "Zusatzkarte",
  },
  positions: {
    past: "Vergangenheit",
    present: "Gegenwart",
    future: "Zukunft",
    situation: "Die Lage",
    challenge: "Die Hürde",
    root: "Die Wurzel",
    recentPast: "Was vergeht",
    goal: "Was ich anstrebe",
    nearFuture: "Was bevorsteht",
    self: "Ich selbst",
    environment: "Mein Umfeld",
    hopesAndFears: "Hoffnungen und Ängste",
    result: "Wohin es führt",
  },
  followUp: {
    add: "Später zurückblicken",
    title: "Wann möchtest du zurückblicken?",
    scheduled: "Zurückblicken: {{date}}",
    inOneWeek: "In einer Woche",
    inFourWeeks: "In vier Wochen",
    pickDate: "Tag wählen",
    remove: "Nicht zurückblicken",
  },
  quota: {
    title: "Vorerst keine kostenlose Legung mehr",
    body: "Die nächste kannst du am {{date}} speichern, mit Premium sofort.",
  },
  dormantNotice:
    "Dieses Datum liegt mehr als 30 Tage zurück. Die Legung wird gespeichert und ruht dann, bis du Premium hast.",
}
