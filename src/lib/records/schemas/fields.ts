import { z } from "zod"

import { exceedsLength, removeUnstorableCharacters } from "@/lib/utils/text"

/** `id` is also the name of the photo's file and its media key on the server. */
export const photoSchema = z.object({
  id: z.uuid(),
  order: z.int().nonnegative(),
  width: z.int().min(1),
  height: z.int().min(1),
})

export type Photo = z.infer<typeof photoSchema>

/** Accepts any UTC offset, and converts the instant to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString())

/** Trimmed text of at most `maxLength` code points. Issue messages are keys under `validation`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .refine(text => !exceedsLength(text, maxLength), "tooLong")
    .meta({ maxLength })
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, "required")
}

/** The ids must be distinct, because they are the primary keys of derived rows. */
export function createIdListSchema<Item extends z.ZodType<{ id: string }>>(
  itemSchema: Item,
  maxCount: number,
): z.ZodArray<Item> {
  return z.array(itemSchema).max(maxCount, "tooMany").refine(hasDistinctIds, "duplicateId")
}

function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id.toLowerCase())).size === items.length
}
