import { useTranslation } from "react-i18next"

import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { useEntitlementStore } from "./store"

/** Undefined for a user who has never subscribed. */
export function useSubscriptionDescription(): string | undefined {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { status, cache } = useEntitlementStore()

  if (!cache || status === "none") return undefined
  if (status === "stale") return t("billing.subscription.details.stale")

  const { plan, expiresAt } = cache.entitlement
  const date = expiresAt && formatDate(expiresAt, "dayMonthYear")
  const detail = status === "grace" || status === "expired" ? status : plan
  const sentences = [
    date && t(`billing.subscription.periods.${status}`, { date }),
    detail && t(`billing.subscription.details.${detail}`),
  ]
  return sentences.filter(Boolean).join(" ") || undefined
}
