import type { TFunction } from "i18next"

import type { Refusal } from "@/lib/sync/refusals"

const SIZE_ERROR_CODES = new Set<string | null>(["limit_exceeded", "payload_too_large"])

export function describeRefusal({ subject, errorCode }: Refusal, t: TFunction): string {
  if (errorCode === "media_quota_exceeded") return t("sync.refusal.photo.overQuota")
  return t(`sync.refusal.${subject}.${SIZE_ERROR_CODES.has(errorCode) ? "tooLarge" : "invalid"}`)
}
