import { joinValues, type FieldCell } from "./fieldCells"
import type { RowGroup } from "./types"

type TextField = "interpretation" | "notes" | "outcome"

/**
 * Joins the text of a reading's rows. Text that differs between the rows is about one card, and
 * follows its row's label. Text of the first row that the others repeat or omit appears once.
 */
export function readText(rows: RowGroup, rowLabels: string[], field: TextField): string {
  const firstCells = rows[0].fields[field] ?? []
  if (rows.length === 1) return joinValues(firstCells)

  const firstValues = new Map(firstCells.map(({ column, value }) => [column.index, value]))
  const varyingIndexes = new Set(
    rows
      .flatMap(({ fields }) => fields[field] ?? [])
      .filter(({ column, value }) => value !== "" && value !== firstValues.get(column.index))
      .map(({ column }) => column.index),
  )
  const isVarying = ({ column }: FieldCell): boolean => varyingIndexes.has(column.index)

  const sharedText = joinValues(firstCells.filter(cell => !isVarying(cell)))
  const cardTexts = rows.map(({ fields }, index) => {
    const text = joinValues(fields[field]?.filter(isVarying))
    return text && rowLabels[index] ? `${rowLabels[index]}: ${text}` : text
  })
  return [sharedText, ...cardTexts].filter(Boolean).join("\n")
}
