import type { ColumnField } from "../schema"

/** What people and programs write for "nothing", and spreadsheet errors. */
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a|#[a-z/0]+[!?]|na|nan|null|none|\\n)$/i
/** A cell format can turn 9 into "9.00" or "9E+00". */
const FORMATTED_NUMBER = /^\d+(?:[.,]\d+)?(?:e\+?\d+)?$/i
/** Notion exports a linked page as its title, followed by its address in brackets. */
const NOTION_LINKS = / \((?:https:[^\s()]+|[^\s()]+\.(?:md|csv))\)/g
const NUMERIC_FIELDS: ColumnField[] = ["day", "month", "year", "rank", "reversed", "upright"]
const FREE_TEXT_FIELDS: ColumnField[] = ["question", "interpretation", "notes", "outcome"]

/** Removes what the exporting program added to a cell. Free text is returned unchanged. */
export function cleanCell(cell: string, field: ColumnField): string {
  if (FREE_TEXT_FIELDS.includes(field)) return cell
  if (PLACEHOLDER.test(cell)) return ""
  const isFormattedNumber = NUMERIC_FIELDS.includes(field) && FORMATTED_NUMBER.test(cell)
  return isFormattedNumber ? String(Number(cell.replace(",", "."))) : cell.replace(NOTION_LINKS, "")
}
