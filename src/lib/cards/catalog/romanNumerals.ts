const UNITS = ["", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"]

/** Formats 0 to 39. Zero has no Roman numeral and is printed as a digit. */
export function formatRomanNumeral(value: number): string {
  if (value === 0) return "0"
  return "X".repeat(Math.floor(value / 10)) + UNITS[value % 10]
}

/** Parses one or two digits, or a Roman numeral up to 39, including Marseille's IIII and VIIII. */
export function parseNumeral(word: string): number | null {
  if (/^\d{1,2}$/.test(word)) return Number(word)

  const match = /^(X{0,3})(IX|IV|V?I{0,4})$/.exec(word.toUpperCase())
  if (!match || word === "") return null
  const [, tens = "", units = ""] = match
  return tens.length * 10 + UNITS.indexOf(units.replace("VIIII", "IX").replace("IIII", "IV"))
}
