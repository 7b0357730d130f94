import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"

import { getLabelKey, removeUnstorableCharacters } from "@/lib/utils/text"

const TAG_SEPARATORS = /[,，、\n]|(?:^|\s)#+/
const MAX_SUGGESTION_COUNT = 8

/** Appends the tags of `input` that `tags` lacks. One that is in `usedTags` takes that spelling. */
export function mergeTags(tags: string[], input: string, usedTags: string[]): string[] {
  const names = removeUnstorableCharacters(input).split(TAG_SEPARATORS)
  const typedTags = compact(names.map(name => name.trim().replace(/^#+/, ""))).map(
    name => usedTags.find(tag => getLabelKey(tag) === getLabelKey(name)) ?? name,
  )
  return uniqBy([...tags, ...typedTags], getLabelKey)
}

/** The first of `usedLabels` that contain `input` and are not among `selectedLabels`. */
export function suggestLabels(
  usedLabels: string[],
  input: string,
  selectedLabels: string[],
): string[] {
  const inputKey = getLabelKey(input.trim())
  const selectedKeys = selectedLabels.map(getLabelKey)
  return usedLabels
    .filter(
      label => getLabelKey(label).includes(inputKey) && !selectedKeys.includes(getLabelKey(label)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
}
