import { partition } from "es-toolkit/array/partition"
import { isEqual } from "es-toolkit/predicate/isEqual"

type Fields = Record<string, unknown>

/** The fields of a minor change. They hold no text. */
export const MINOR_FIELDS = new Set(["followUpDate", "isFavorite"])

/**
 * False if `loser` needs no conflict copy: it equals `winner` except in MINOR_FIELDS, or it is a
 * minor change and `winner` only appended to `outcome`. server/app/sync/merge.py has the same rule.
 */
export function hasOwnContent(loser: Fields, winner: Fields | null): boolean {
  if (!winner) return true
  const differingNames = Object.keys(loser).filter(name => !isEqual(loser[name], winner[name]))
  const [minorNames, otherNames] = partition(differingNames, name => MINOR_FIELDS.has(name))
  // Without a minor change, the shorter outcome is a removal.
  const isOutcomeAppended =
    minorNames.length > 0 && String(winner.outcome ?? "").startsWith(String(loser.outcome ?? ""))
  return otherNames.some(name => name !== "outcome" || !isOutcomeAppended)
}
