import type { TFunction } from "i18next"

import { ApiError, type ApiErrorCode } from "@/lib/api/ApiError"
import type { Translations } from "@/lib/i18n/locales/en"

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, keyof Translations["account"]["errors"]>> = {
  code_invalid: "wrongCode",
  code_used: "usedCode",
  code_expired: "expiredCode",
  code_attempts_exceeded: "tooManyAttempts",
  invalid_request: "invalidEmail",
  mail_unavailable: "mailUnavailable",
  id_token_invalid: "providerFailed",
  provider_not_configured: "providerFailed",
  provider_unavailable: "providerFailed",
  network_error: "offline",
  unexpected_response: "intercepted",
}

export function describeAccountError(error: Error, t: TFunction): string {
  if (!(error instanceof ApiError)) return t("account.errors.unknown")
  if (error.code !== "rate_limited") {
    return t(`account.errors.${MESSAGE_KEYS[error.code] ?? "unknown"}`)
  }
  const minuteCount = Math.ceil((error.details.retryAfterSeconds ?? 3600) / 60)
  return minuteCount < 60
    ? t("account.rateLimited.minutes", { count: minuteCount })
    : t("account.rateLimited.hours", { count: Math.ceil(minuteCount / 60) })
}
