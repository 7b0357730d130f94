import { normalizeName } from "@/lib/text/normalize"

const TRUE_VALUE =
  /^(?:t|true|y|yes|1|x|checked|j|ja|wahr|s|si|verdadero|o|oui|v|vrai|[✓✔✅☑]\ufe0f?)$/
const FALSE_VALUE = /^(?:f|false|n|no|0|unchecked|nein|falsch|falso|non|faux|[☐❌])$/

/** Parses a yes or a no in any of the app's languages. Returns null for other text, "" included. */
export function parseBoolean(text: string): boolean | null {
  const value = normalizeName(text)
  if (TRUE_VALUE.test(value)) return true
  return FALSE_VALUE.test(value) ? false : null
}
