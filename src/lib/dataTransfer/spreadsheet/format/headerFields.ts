import { memoize } from "es-toolkit/function/memoize"

import { splitNameWords } from "@/lib/cards/matching/nameWords"

import type { ColumnField } from "./types"

const MAX_HEADER_LENGTH = 80

const EXTRA_CARD_KEYWORDS =
  "bottom|base of( the)? deck|shadow card|clarifiers?|jumpers?|unterste|schattenkarte|klarungskarte|fondo del?|aclaratoria|dessous|clarification"
/** Values that a spreadsheet recalculates each day. */
const VOLATILE_KEYWORDS =
  "(days|weeks|months) (ago|since)|tage (her|seit)|dias desde|hace dias|jours (depuis|ecoules)"

/** Folded words in English, German, Spanish and French. The first match wins: "Card meaning" is not "cards". */
const HEADER_KEYWORDS: [ColumnField, string][] = [
  ["roundTripFields", "^duskleaf data$"],
  ["ignored", `^(id|uuid|no|nr|index|row|zeile|fila|ligne)$|${VOLATILE_KEYWORDS}`],
  ["cardNote", "^card notes$"],
  [
    "tags",
    "^(tags|hashtags|labels|categor(y|ies?|ias?)|kategorien?|(schlag|stich)wort(er?)?|etiquetas?|etiquettes?)$",
  ],
  [
    "querent",
    "^((querent|client|sitter|seeker)( name)?|(read(ing)? |who )?for( whom?)?|who (was it for|asked)|fur( wen)?|fragende r|klient(in)?|cliente|consultante?|para( quien)?|pour( qui)?)$",
  ],
  ["isFavorite", "^(favou?rite?|starred|favorit[ao]|favori)$"],
  ["answer", "^(answer|antwort|respuesta|reponse)$"],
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
  ["cards", EXTRA_CARD_KEYWORDS],
  [
    "outcome",
    "(outcome|result)(?! card)|what happened|ergebnis|ausgang|resultado|que paso|resultat|bilan",
  ],
  ["position", "positions?|positionen|posicion(es)?"],
  ["deck", "decks?|kartendeck|kartenset|barajas?|mazos?|jeux?"],
  [
    "question",
    "questions?|query|fragen?|fragestellung|preguntas?|ask(ed|ing)?|gefragt|pregunt(e|aste)|demande",
  ],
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

const TRAIT_KEYWORDS = {
  /** About the cards or the day: "Card keywords", "Weather". */
  descriptive: [
    "count|number of|how many|anzahl|(numero|cantidad|nombre) de (cartas|cartes)",
    "keywords?|description|beschreibung|descripcion|element|card type|tipo de carta|type de carte",
    "weekday|day of (the )?week|birth|birthday|geburtsdatum|nacimiento|naissance",
    "images?|photos?|pictures?|fotos?|bild|imagen|url",
    "zone|time of day|weather|wetter|clima|meteo|planet[ae]?|astrology|moon|mond|luna|lune",
  ].join("|"),
  /** The question of a file that has none. */
  title:
    "^(name|title|topic|subject|focus|prompt|intention|titel|thema|anliegen|nombre|titulo|tema|consulta|nom|titre|sujet)$",
  position:
    "^(past|present|future|vergangenheit|gegenwart|zukunft|pasado|presente|futuro|passe|futur|avenir)$",
  /** "R" and "up" are orientations under these headers, but not under "Mood". */
  orientation: "position|posicion|direction|richtung|lage|sentido|u r|r u|up down",
  cardOrder: "card|karte|cart[ae]|order|reihenfolge|orden|ordre",
  /** When a form or database stored the row, which may be long after the reading. */
  creationTime:
    "timestamp|created|added|zeitstempel|erstellt|marca temporal|crea[ct]ion|horodateur",
  editTime: "edited|modified|updated",
  extraCard: EXTRA_CARD_KEYWORDS,
  volatile: VOLATILE_KEYWORDS,
}

const getPattern = memoize((keywords: string) => new RegExp(`\\b(?:${keywords})\\b`))

export function findHeaderField(header: string): ColumnField | null {
  if (header === "#") return "ignored"
  if (hasTrait(header, "descriptive")) return null
  const words = normalizeHeader(header)
  return HEADER_KEYWORDS.find(([, keywords]) => getPattern(keywords).test(words))?.[0] ?? null
}

export function hasTrait(header: string, ...traits: (keyof typeof TRAIT_KEYWORDS)[]): boolean {
  return traits.some(trait => getPattern(TRAIT_KEYWORDS[trait]).test(normalizeHeader(header)))
}

function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return ""
  return splitNameWords(header.replace(/([a-z]{2})([A-Z][a-z]{2})/g, "$1 $2")).join(" ")
}
