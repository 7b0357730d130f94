import type { BillingErrorCode } from "@/lib/billing/checkout"
import { storeEntitlement } from "@/lib/billing/store"
import { HOUR_MS } from "@/lib/time/durations"
import type { SubscriptionState } from "@dev/fakes/createFakeBillingService"

import type { DevEnvironment } from "./createDevServices"
import { updateDevSettings, useDevSettings, type DevFlag, type DevSettings } from "./devSettings"

export type DevAction = {
  group: string
  label: string
  run: (environment: DevEnvironment) => Promise<void> | void
  /** An action that writes to storage runs while the app is not mounted. */
  requiresRestart?: boolean
  isActive?: (settings: DevSettings) => boolean
}

export function createAction(group: string, label: string, run: DevAction["run"]): DevAction {
  return { group, label, run }
}

export function createJournalAction(label: string, run: DevAction["run"]): DevAction {
  return { group: "Journal", label, run, requiresRestart: true }
}

export function createClockAction(label: string, hourCount: number): DevAction {
  return { group: "Clock", label, run: () => advanceClock(hourCount * HOUR_MS) }
}

export function advanceClock(milliseconds: number): Promise<void> {
  const { clockOffsetMs } = useDevSettings.getState()
  return updateDevSettings({ clockOffsetMs: clockOffsetMs + milliseconds })
}

export function createSubscriptionAction(label: string, state: SubscriptionState): DevAction {
  return {
    group: "Subscription",
    label,
    run: ({ services }) => storeEntitlement(services, services.billing.setSubscriptionState(state)),
    isActive: ({ entitlement }) => (entitlement?.state ?? "none") === state,
  }
}

export function createBillingFailureToggle(label: string, code: BillingErrorCode): DevAction {
  const isActive = (settings: DevSettings): boolean => settings.billingFailure === code
  return {
    group: "Store",
    label,
    run: () =>
      updateDevSettings({ billingFailure: isActive(useDevSettings.getState()) ? null : code }),
    isActive,
  }
}

export function createFlagToggle(group: string, label: string, flag: DevFlag): DevAction {
  return {
    group,
    label,
    run: () => updateDevSettings({ [flag]: !useDevSettings.getState()[flag] }),
    isActive: settings => settings[flag],
  }
}
