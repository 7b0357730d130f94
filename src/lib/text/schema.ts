import { z } from "zod"

import { countCodePoints } from "./length"
import { removeUnstorableCharacters } from "./normalize"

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
