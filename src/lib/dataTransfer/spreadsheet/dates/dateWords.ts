const MONTH_NAMES = [
  "january januar janner enero janvier",
  "february februar febrero fevrier",
  "march marz maerz mrz marzo mars",
  "april abril avril",
  "may mai mayo",
  "june juni junio juin",
  "july juli julio juillet",
  "august agosto aout",
  "september septiembre setiembre septembre",
  "october oktober octubre octobre",
  "november noviembre novembre",
  "december dezember diciembre decembre",
].map(names => names.split(" "))

const WEEKDAY_NAMES = [
  "monday tuesday wednesday thursday friday saturday sunday",
  "montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag",
  "lunes martes miercoles jueves viernes sabado domingo",
  "lundi mardi mercredi jeudi vendredi samedi dimanche",
].flatMap(names => names.split(" "))

/** Ordinal endings, articles and prepositions: "the 3rd of May at", "le 1er mai à". */
const STOP_WORDS = new Set(
  "st nd rd th er o the of at on den der am um de del el a la las le".split(" "),
)

const MIN_MONTH_LENGTH = 3
const MIN_WEEKDAY_LENGTH = 2

/** Returns 1 to 12 for a folded month name or its abbreviation. */
export function findMonthNumber(word: string): number | null {
  if (word.length < MIN_MONTH_LENGTH) return null
  const [names, otherNames] = MONTH_NAMES.filter(monthNames =>
    monthNames.some(name => name.startsWith(word)),
  )
  // "jui" begins both juin and juillet.
  return names && !otherNames ? MONTH_NAMES.indexOf(names) + 1 : null
}

export function isIgnorableDateWord(word: string): boolean {
  if (STOP_WORDS.has(word)) return true
  return word.length >= MIN_WEEKDAY_LENGTH && WEEKDAY_NAMES.some(name => name.startsWith(word))
}

/** The English name of the one-based `monthNumber`. */
export function findMonthName(monthNumber: number): string | null {
  return MONTH_NAMES[monthNumber - 1]?.[0] ?? null
}
