/** A spreadsheet runs a cell that starts with = + - or @. The apostrophe is the escape character. */
const ESCAPED_START = /^[=+\-@\t\r']/

export function escapeFormula(cell: string): string {
  return ESCAPED_START.test(cell) ? `'${cell}` : cell
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && ESCAPED_START.test(cell.slice(1)) ? cell.slice(1) : cell
}
