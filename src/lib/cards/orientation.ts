const REVERSED_WORDS = [
  "rx|℞|reversed|inverted|upside[ -]down",
  "umgekehrt|umgedreht|verkehrt(?: herum)?|auf dem kopf",
  "invertid[ao]|al rev[eé]s",
  "(?:ren|in)vers(?:ée?|ee)|[aà] l['’ ]envers",
].join("|")
const UPRIGHT_WORDS = "upright|aufrecht|al derecho|[aà] l['’ ]endroit"
/** These begin too many ordinary names ("Rev. Moon", "Reverse Course") to count before one. */
const REVERSED_SUFFIXES = "r|rv|rvs|rev|revd|reverse|inv|umg|renv|(?:ren|in)verse"
/** These end too many ordinary names ("Rise Up") to count outside brackets. */
const UPRIGHT_ABBREVIATIONS = "u|up|derech[ao]|droite?"

const SEPARATOR = "[\\s,:_–—-]{1,4}"

const ORIENTATION_MARKS = [
  {
    isReversed: true,
    source: `\\s?[([]\\s?(?:${REVERSED_WORDS}|${REVERSED_SUFFIXES})\\.?\\s?[)\\]]`,
  },
  {
    isReversed: true,
    source: `${SEPARATOR}(?:${REVERSED_WORDS}|${REVERSED_SUFFIXES})\\.?(?=$| \\([^()]*\\)$)`,
  },
  { isReversed: true, source: `^(?:${REVERSED_WORDS})${SEPARATOR}` },
  { isReversed: true, source: "[℞↓]" },
  // Attached to shorthand: "3oCr", "10Srx".
  { isReversed: true, source: "(?<=^(?:\\d{1,2}o?|(?:a|p|kn?|q)o)[wcspd])rx?$" },
  { isReversed: false, source: `\\s?[([](?:${UPRIGHT_WORDS}|${UPRIGHT_ABBREVIATIONS})[)\\]]` },
  {
    isReversed: false,
    source: `${SEPARATOR}(?:${UPRIGHT_WORDS})$|^(?:${UPRIGHT_WORDS})${SEPARATOR}|↑`,
  },
].map(({ isReversed, source }) => ({ isReversed, pattern: new RegExp(source, "i") }))

const STANDALONE_REVERSAL_MARK = new RegExp(`^\\(?(?:${REVERSED_WORDS})\\)?$`, "i")
const STANDALONE_UPRIGHT_MARK = new RegExp(`^\\(?(?:${UPRIGHT_WORDS})\\)?$`, "i")

/** Separates a card's name from a mark such as "rx", "(R)", "umgekehrt" or "upright". */
export function splitOrientation(input: string): { name: string; isReversed: boolean } {
  const text = input.normalize("NFC").replace(/\s+/g, " ").trim()
  const mark = ORIENTATION_MARKS.find(({ pattern }) => pattern.test(text))
  const name = mark && text.replace(mark.pattern, "").trim()
  return name ? { name, isReversed: mark.isReversed } : { name: text, isReversed: false }
}

/** True if `text` is a mark and nothing else. */
export function isOrientationMark(text: string): boolean {
  return isReversalMark(text) || STANDALONE_UPRIGHT_MARK.test(text)
}

export function isReversalMark(text: string): boolean {
  return STANDALONE_REVERSAL_MARK.test(text)
}
