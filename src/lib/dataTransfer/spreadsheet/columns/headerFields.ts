import { splitNameWords } from "@/lib/cards/matching/nameWords"

import type { ColumnField } from "../format/types"

const MAX_HEADER_LENGTH = 80

/** Folded words in English, German, Spanish and French. The first match wins: "Card meaning" is not "cards". */
const HEADER_KEYWORDS: [ColumnField, string][] = [
  ["roundTripFields", "^duskleaf data$"],
  ["ignored", "^(id|uuid|no|nr|index|row|zeile|fila|ligne)$"],
  [
    "followUpDate",
    "look back|follow ?up date|review date|revisit|zuruckblicken|wiedervorlage|volver a mirar|y revenir",
  ],
  [
    "reversed",
    "reversed?|reversals?|rev|rx|orientation|inverted|umgekehrt|umgedreht|ausrichtung|invertidas?|orientacion|(ren|in)versee?s?|envers|^sens$",
  ],
  ["upright", "upright|aufrecht|derech[ao]|endroit"],
  [
    "interpretation",
    "interpretations?|meanings?|means?|bedeutet|significa|signifie|message|insights?|(be)?deutung|botschaft|interpretacion|significado|mensaje|signification",
  ],
  [
    "notes",
    "notes?|comments?|thoughts|reflections?|notiz(en)?|gedanken|(an|be)merkung(en)?|kommentare?|notas?|comentarios?|observaciones|commentaires?|remarques?",
  ],
  ["outcome", "outcome|result|what happened|ergebnis|ausgang|resultado|que paso|resultat|bilan"],
  ["position", "positions?|positionen|posicion(es)?"],
  ["deck", "decks?|kartendeck|kartenset|barajas?|mazos?|jeux?"],
  ["question", "questions?|query|fragen?|fragestellung|preguntas?"],
  ["date", "date|datetime|timestamp|datum|zeitstempel|fecha|marca temporal|horodateur"],
  ["day", "^(day|dd|tag|dia|jour)$"],
  ["month", "^(month|mm|monat|mes|mois)$"],
  ["year", "^(year|yyyy|yy|jahr|ano|annee)$"],
  ["time", "time|uhrzeit|zeit|hora|heure"],
  [
    "spread",
    "spread|layout|type|legemuster|legesystem|legeart|tirada|tipo|disposition|^(legung|tirage)$",
  ],
  ["suit", "suits?|farbe|palo|couleur|enseigne"],
  ["rank", "rank|number|value|rang|wert|zahl|nummer|numero|valor|valeur"],
  ["cards", "cards?|pull|draw|drawn|(tages)?karten?|cartas?|cartes?|lames?"],
]

const HEADER_PATTERNS = HEADER_KEYWORDS.map(([field, keywords]) => ({
  field,
  pattern: new RegExp(`\\b(?:${keywords})\\b`),
}))
const DESCRIPTIVE_KEYWORDS = [
  "count|number of|how many|anzahl|(numero|cantidad|nombre) de (cartas|cartes)",
  "keywords?|description|beschreibung|descripcion|element|card type|tipo de carta|type de carte",
  "weekday|day of (the )?week|birth|birthday|geburtsdatum|nacimiento|naissance",
  "images?|photos?|pictures?|fotos?|bild|imagen|url",
  "zone|time of day|weather|wetter|clima|meteo|planet[ae]?|astrology|moon|mond|luna|lune",
]
const DESCRIPTIVE_HEADER = new RegExp(`\\b(?:${DESCRIPTIVE_KEYWORDS.join("|")})\\b`)
const TITLE_HEADER =
  /^(name|title|topic|subject|focus|prompt|intention|titel|thema|anliegen|nombre|titulo|tema|consulta|nom|titre|sujet)$/
const POSITION_HEADER =
  /^(past|present|future|clarifier|vergangenheit|gegenwart|zukunft|pasado|presente|futuro|passe|futur|avenir)$/
const ORIENTATION_HEADER =
  /\b(position|posicion|direction|richtung|lage|sentido|u r|r u|up down)\b|^$/
const CARD_ORDER_HEADER = /\b(card|karte|cart[ae]|order|reihenfolge|orden|ordre)\b/
const TIMESTAMP_HEADER =
  /\b(timestamp|created|added|edited|modified|updated|zeitstempel|erstellt|marca temporal|creacion|horodateur|creation)\b/

export function findHeaderField(header: string): ColumnField | null {
  if (header === "#") return "ignored"
  if (isDescriptiveHeader(header)) return null
  const words = normalizeHeader(header)
  return HEADER_PATTERNS.find(({ pattern }) => pattern.test(words))?.field ?? null
}

/** True for a column that is about the cards or the day: "Card keywords", "Weather". */
export function isDescriptiveHeader(header: string): boolean {
  return DESCRIPTIVE_HEADER.test(normalizeHeader(header))
}

/** A title stands in for the question in a file that has none. */
export function isTitleHeader(header: string): boolean {
  return TITLE_HEADER.test(normalizeHeader(header))
}

export function isPositionHeader(header: string): boolean {
  return POSITION_HEADER.test(normalizeHeader(header))
}

/** True for a header under which "R" and "up" are orientations. Under "Mood" they are not. */
export function isOrientationHeader(header: string): boolean {
  return ORIENTATION_HEADER.test(normalizeHeader(header))
}

export function isCardOrderHeader(header: string): boolean {
  return CARD_ORDER_HEADER.test(normalizeHeader(header))
}

/** True for the time at which a form or database stored the row, which may be long after the reading. */
export function isTimestampHeader(header: string): boolean {
  return TIMESTAMP_HEADER.test(normalizeHeader(header))
}

function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return ""
  return splitNameWords(header.replace(/([a-z]{2})([A-Z][a-z]{2})/g, "$1 $2")).join(" ")
}
