import { isEqual } from "es-toolkit/predicate/isEqual"

/** Nothing is written in these fields. server/app/sync/merge.py has the same rule. */
const MINOR_FIELDS = new Set(["followUpDate", "isFavorite"])
const EMPTY_VALUES = [null, "", []]

/** False if `loser` needs no conflict copy: each of its fields is minor, empty or as in `winner`. */
export function hasOwnContent(loser: object, winner: object | null): boolean {
  const winnerFields: Record<string, unknown> = { ...winner }
  return Object.entries(loser).some(
    ([name, value]) =>
      !MINOR_FIELDS.has(name) &&
      ![winnerFields[name], ...EMPTY_VALUES].some(other => isEqual(value, other)),
  )
}
