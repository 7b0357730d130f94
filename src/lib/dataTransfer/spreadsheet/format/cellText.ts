import { uniqBy } from "es-toolkit/array/uniqBy"

import type { Answer } from "@/lib/records/schemas/reading"
import { foldText, normalizeName } from "@/lib/utils/text"

import { FIELD_RULES, type ColumnField } from "./types"

/** What people and programs write for "nothing", and spreadsheet errors. */
const EMPTY_VALUE_PATTERN = /^(?:[-–—]+|#?n\/a|#[a-z/0]+[!?]|na|nan|null|none|\\n)$/i
/** A cell format can turn 9 into "9.00" or "9E+00". */
const FORMATTED_NUMBER = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/i
/** Notion exports a linked page as its title, followed by its address in brackets. */
const NOTION_LINKS = / \((?:https:[^\s()]+|[^\s()]+\.(?:md|csv))\)/g

const TRUE_VALUE =
  /^(?:t|true|y|yes|1|x|checked|j|ja|wahr|s|si|verdadero|o|oui|v|vrai|[✓✔✅☑★⭐❤]\ufe0f?)$/
const FALSE_VALUE = /^(?:f|false|n|no|0|unchecked|nein|falsch|falso|non|faux|[☐❌])$/
const UNCLEAR_VALUE =
  /^(?:unclear|maybe|unklar|vielleicht|inciert[ao]|quizas?|incertain|peut etre)$/

/** A spreadsheet runs a cell that starts with = + - or @. The apostrophe is the escape character. */
const ESCAPED_START = /^[=+\-@\t\r']/

/** Removes what the exporting program added to a cell. Free text is returned unchanged. */
export function cleanCell(cell: string, field: ColumnField): string {
  if (FIELD_RULES[field].cellType === "freeText") return cell
  if (EMPTY_VALUE_PATTERN.test(cell)) return ""
  const isFormattedNumber = FIELD_RULES[field].cellType === "numeric" && FORMATTED_NUMBER.test(cell)
  return isFormattedNumber ? String(Number(cell.replace(",", "."))) : cell.replace(NOTION_LINKS, "")
}

/** Parses a yes or a no in any of the app's languages. Returns null for other text, "" included. */
export function parseBoolean(text: string): boolean | null {
  const value = normalizeName(text)
  if (TRUE_VALUE.test(value)) return true
  return FALSE_VALUE.test(value) ? false : null
}

export function parseAnswer(text: string): Answer | null {
  const isYes = parseBoolean(text)
  if (isYes !== null) return isYes ? "yes" : "no"
  return UNCLEAR_VALUE.test(normalizeName(text)) ? "unclear" : null
}

/** Parses "work, new moon" and "#work #love". */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;|\n]|(?:^|\s)#/).map(tag => tag.trim().replace(/^#/, ""))
  return uniqBy(tags.filter(Boolean), foldText)
}

export function escapeFormula(cell: string): string {
  return ESCAPED_START.test(cell) ? `'${cell}` : cell
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && ESCAPED_START.test(cell.slice(1)) ? cell.slice(1) : cell
}
