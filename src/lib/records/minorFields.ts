import { omit } from "es-toolkit/object/omit"
import { pick } from "es-toolkit/object/pick"
import { isEqual } from "es-toolkit/predicate/isEqual"

import type { ReadingContent } from "./schemas/reading"

/**
 * The fields of a reading that are not part of its version. They hold no text, so each takes its
 * latest change, whichever version wins. server/app/sync/merge.py has the same rule.
 */
export const MINOR_FIELDS = ["followUpDate", "isFavorite"] as const

export type MinorFields = Pick<ReadingContent, (typeof MINOR_FIELDS)[number]>

/** Omits a field that has not changed since the reading was created. */
export type MinorChangeTimes = { [Field in keyof MinorFields]?: string | null }

type Fields = Record<string, unknown>
type MinorState = { content: Fields | null; minorChangeTimes?: MinorChangeTimes | null }

export function isEqualExceptMinorFields(first: Fields, second: Fields): boolean {
  return isEqual(omit(first, MINOR_FIELDS), omit(second, MINOR_FIELDS))
}

export function listChangedMinorFields(previous: Fields, next: Fields): (keyof MinorFields)[] {
  return MINOR_FIELDS.filter(field => previous[field] !== next[field])
}

/** Applies the later minor changes of `other` to `record`. Returns `record` itself if it has none. */
export function mergeMinorFields<State extends MinorState>(
  record: State,
  other: MinorState,
): State {
  const otherTimes = other.minorChangeTimes
  if (!otherTimes || !other.content || !record.content) return record
  const fields = MINOR_FIELDS.filter(
    field => (otherTimes[field] ?? "") > (record.minorChangeTimes?.[field] ?? ""),
  )
  if (fields.length === 0) return record
  return {
    ...record,
    content: { ...record.content, ...pick(other.content, fields) },
    minorChangeTimes: { ...record.minorChangeTimes, ...pick(otherTimes, fields) },
  }
}
