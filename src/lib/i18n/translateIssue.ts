import type { TFunction } from "i18next"

import { validation } from "./locales/en/validation"

/** The text for a zod issue or a field error, whose message is a key under `validation`. */
export function translateIssue(
  t: TFunction,
  issue: { message?: string } | undefined,
): string | undefined {
  if (!issue) return undefined
  const { message = "" } = issue
  return t(`validation.${isValidationKey(message) ? message : "invalid"}`)
}

function isValidationKey(message: string): message is keyof typeof validation {
  return message in validation
}
