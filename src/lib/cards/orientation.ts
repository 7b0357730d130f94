const REVERSED_WORDS = [
  "rx|℞|reversed|in reverse|inverted|upside[ -]down",
  "umgekehrt(?:e[rs]?)?|umgedreht|verkehrt(?: herum)?|auf dem kopf|kopfüber",
  "invertid[ao]s?|(?:al|del) rev[eé]s",
  "(?:renvers|invers|retourn)(?:ée?|ee)s?|[aà] l['’ ]envers",
].join("|")
const UPRIGHT_WORDS = "upright|aufrecht|al derecho|[aà] l['’ ]endroit"
/** These begin too many ordinary names ("Rev. Moon", "Reverse Course") to count before one. */
const REVERSED_SUFFIXES = "r|rv|rvs|rev|revd|reverse|inv|umg|umgek|renv|(?:ren|in)verse|envers"
/** These end too many ordinary names ("Role Reversal", "Rise Up") to count outside brackets. */
const BRACKETED_REVERSED_WORDS = "reversal|down"
const BRACKETED_UPRIGHT_WORDS = "u|up|derech[ao]|droite?|endroit"
const REVERSED_SYMBOL = "(?:[℞®↓⬇]|🔄|🔃|🙃)\ufe0f?"
const UPRIGHT_SYMBOL = "[↑⬆]\ufe0f?"

const ANY_REVERSED_WORD = `(?:${REVERSED_WORDS}|${REVERSED_SUFFIXES}|${BRACKETED_REVERSED_WORDS})\\.?`
const ANY_UPRIGHT_WORD = `(?:${UPRIGHT_WORDS}|${BRACKETED_UPRIGHT_WORDS})`
const SEPARATOR = "[\\s,:_*–—-]{1,4}"

const REVERSAL_MARKS = [
  `\\s?[([]\\s?${ANY_REVERSED_WORD}\\s?[)\\]]`,
  // In the same brackets as a remark: "(reversed, clarifier)".
  `(?<=\\()${ANY_REVERSED_WORD}[,;] ?|[,;] ?${ANY_REVERSED_WORD}(?=\\))`,
  `${SEPARATOR}(?:${REVERSED_WORDS}|${REVERSED_SUFFIXES})[.!*]{0,3}(?=$| \\([^()]*\\)$)`,
  `^(?:${REVERSED_WORDS})${SEPARATOR}`,
  REVERSED_SYMBOL,
  // With no separator: "3oCr", "10Srx", "TowerRx".
  "(?<=^(?:\\d{1,2}o?|(?:a|p|kn?|q)o)[wcspd])rx?$|(?<=[a-z]{3})rx$",
].map(source => new RegExp(source, "i"))

const UPRIGHT_MARKS = [
  `\\s?[([]${ANY_UPRIGHT_WORD}[)\\]]`,
  `${SEPARATOR}(?:${UPRIGHT_WORDS})$`,
  `^(?:${UPRIGHT_WORDS})${SEPARATOR}`,
  UPRIGHT_SYMBOL,
].map(source => new RegExp(source, "i"))

const STANDALONE_MARK = new RegExp(`^\\(?(?:${REVERSED_WORDS}|${UPRIGHT_WORDS})\\)?$`, "i")
const STANDALONE_SUFFIX = new RegExp(`^\\(?(?:${REVERSED_SUFFIXES})\\.?\\)?$`, "i")
const REVERSED_VALUE = new RegExp(`^\\(?(?:${ANY_REVERSED_WORD}|${REVERSED_SYMBOL})\\)?$`, "i")
const UPRIGHT_VALUE = new RegExp(`^\\(?(?:${ANY_UPRIGHT_WORD}|${UPRIGHT_SYMBOL})\\)?$`, "i")

/** Separates a card's name from a mark such as "rx", "(R)", "umgekehrt" or "upright". */
export function splitOrientation(input: string): { name: string; isReversed: boolean } {
  const text = input.normalize("NFC").replace(/\s+/g, " ").trim()
  const reversalMark = REVERSAL_MARKS.find(pattern => pattern.test(text))
  const mark = reversalMark ?? UPRIGHT_MARKS.find(pattern => pattern.test(text))
  const name = mark && text.replace(mark, "").trim()
  return name ? { name, isReversed: mark === reversalMark } : { name: text, isReversed: false }
}

/** True if `text` is a mark that cannot be anything else: "reversed", but not "R" or "up". */
export function isOrientationMark(text: string): boolean {
  return STANDALONE_MARK.test(text)
}

/** True for a mark such as "R" or "rev.", which counts only after a name. */
export function isReversalSuffix(text: string): boolean {
  return STANDALONE_SUFFIX.test(text)
}

/** Parses `text` that is expected to be an orientation, so "R" and "up" count as well. */
export function parseOrientation(text: string): "upright" | "reversed" | null {
  if (REVERSED_VALUE.test(text)) return "reversed"
  return UPRIGHT_VALUE.test(text) ? "upright" : null
}
