import type { Translations } from "../en"

export const editor: Translations["editor"] = {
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
    choose: "Karte wählen",
  },
  questionStarters: {
    open: [
      "Was braucht meinen Blick?",
      "Was übersehe ich?",
      "Was hilft mir heute?",
      "Was darf ich loslassen?",
    ],
    closed: ["Ist jetzt die richtige Zeit?", "Bin ich bereit?", "Soll ich warten?"],
  },
  card: {
    previous: "Vorherige Karte",
    next: "Nächste Karte",
    options: "Kartenoptionen",
    note: "Notiz zu {{name}}",
    notePlaceholder: "Was sagt diese Karte hier?",
    removal: {
      title: "Karte und Notiz entfernen?",
      body: "Wenn die Notiz bleiben soll, wähle stattdessen eine andere Karte.",
    },
  },
  extraCards: {
    title: "Zusatzkarte",
    add: "Zusatzkarte hinzufügen",
    clarifier: {
      label: "Klärung zu {{name}}",
      description: "Sagt mehr zur gewählten Karte",
    },
    jumper: {
      label: "Springer",
      description: "Beim Mischen herausgefallen",
    },
    bottom: {
      label: "Unterste Karte",
      description: "Was unter der Legung liegt",
    },
    position: {
      label: "Eine weitere Position",
      description: "Wird Teil des Legemusters",
    },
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
    add: "Rückblick",
    title: "Wann blickst du zurück?",
    scheduled: "Rückblick: {{date}}",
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
