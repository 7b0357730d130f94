const UNITS = ["", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"]

/** Formats 0 to 39. Zero has no Roman numeral and is printed as a digit. */
export function formatRomanNumeral(value: number): string {
  return "X".repeat(Math.floor(value / 10)) + UNITS[value % 10] || "0"
}
