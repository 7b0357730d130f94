import type { Translations } from "../en"

export const validation: Translations["validation"] = {
  required: "Das darf nicht leer sein.",
  tooLong: "Das ist etwas zu lang. Kürze es, um zu speichern.",
  tooMany: "So viele passen hier nicht. Entferne ein paar, um zu speichern.",
  tooMuchFormatting: "Hier ist zu viel formatiert. Entferne etwas davon, um zu speichern.",
  outOfRange: "Gib eine Zahl von 1 bis 999 ein.",
  invalid: "Bitte prüfe das und versuch es noch einmal.",
  invalidUrl: "Gib eine Webadresse ein, die mit https:// beginnt.",
  emptyReading: "Füge eine Karte hinzu oder schreibe eine Deutung, um zu speichern.",
  futureDate: "Wähle einen Zeitpunkt, der nicht in der Zukunft liegt.",
  cardNameTooLong: "Der Name einer Karte darf bis zu 80 Zeichen haben.",
  positionTooLong: "Eine Position darf bis zu 60 Zeichen haben.",
  cardNoteTooLong: "Die Notiz zu einer Karte kann bis zu 1.000 Zeichen haben.",
  spreadNameTaken: "Du hast schon ein Legemuster mit diesem Namen.",
  tooManyCards: "Eine Legung fasst bis zu 100 Karten.",
}
