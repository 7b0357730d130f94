import { z } from "zod"

import { countCodePoints, removeUnstorableCharacters } from "@/lib/utils/text"

/** `id` is also the name of the photo's file and its media key on the server. */
export const photoSchema = z.object({
  id: z.uuid(),
  order: z.int().nonnegative(),
  width: z.int().positive(),
  height: z.int().positive(),
})

export type Photo = z.infer<typeof photoSchema>

/** Trimmed text of at most `maxLength` code points. Issue messages are keys under `validation`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .refine(text => countCodePoints(text) <= maxLength, "tooLong")
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, "required")
}
