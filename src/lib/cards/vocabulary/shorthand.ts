import type { Term } from "./types"

/** Initials, contractions and frequent misspellings that neither the prefix rule nor the typo rule covers. */
export const SHORTHAND: Partial<Record<Term, string[]>> = {
  the_magician: ["magitian"],
  the_high_priestess: ["hp", "thp", "hps", "hpriestess", "hipriestess"],
  the_emperor: ["empr", "emporer", "emperer"],
  the_hierophant: ["heiro", "hierophent"],
  wheel_of_fortune: ["wof", "wf"],
  the_hanged_man: ["hm", "thm"],
  temperance: ["temperence"],
  ace: ["a"],
  page: ["p", "pg"],
  knight: ["n", "kn", "kt", "knt"],
  queen: ["q", "qn"],
  king: ["k", "kg"],
  wands: ["w", "b", "wnds"],
  cups: ["c", "k", "cps"],
  swords: ["s", "swds", "swrds"],
  pentacles: ["p", "d", "m", "pents", "penticles", "pentacals"],
  lenormand_scythe: ["sythe"],
  lenormand_lily: ["lilly", "lillies"],
}

/** Words that have the form of shorthand but are more likely the name of an oracle card. */
export const ORDINARY_WORDS = new Set(
  "amour arc bat blast car casa devi dia gran grand haus high house last liebe love magic magie maison name now pen priest schicksal temper tor triumph".split(
    " ",
  ),
)
