import type { Services } from "@/lib/services"
import { createAdjustableClock } from "@dev/fakes/createAdjustableClock"
import { createAdjustableConnectivity } from "@dev/fakes/createAdjustableConnectivity"
import {
  createFakeBillingService,
  type FakeBillingService,
} from "@dev/fakes/createFakeBillingService"
import { createFakeOAuthService } from "@dev/fakes/createFakeOAuthService"
import { createFixedClock } from "@dev/fakes/createFixedClock"

import {
  DEFAULT_DEV_SETTINGS,
  updateDevSettings,
  useDevSettings,
  type DevSettings,
} from "./devSettings"
import { injectFaults } from "./injectFaults"

export type DevServices = Services & { billing: FakeBillingService }

export type DevEnvironment = {
  services: DevServices
  deleteDatabase: () => Promise<void>
}

/** Adds the fake store and the test logins, and makes every service follow the dev settings. */
export function createDevServices(baseServices: Omit<Services, "billing" | "oauth">): DevServices {
  const { fixedTime, entitlement, apiUrl = baseServices.apiUrl } = useDevSettings.getState()
  const baseClock = fixedTime ? createFixedClock(new Date(fixedTime)) : baseServices.clock
  const clock = createAdjustableClock(baseClock)
  const connectivity = createAdjustableConnectivity(baseServices.connectivity)
  const billing = createFakeBillingService(clock, {
    initialEntitlement: entitlement,
    onChange: nextEntitlement => void updateDevSettings({ entitlement: nextEntitlement }),
  })

  function applySettings(settings: DevSettings, previous: DevSettings): void {
    billing.setFailure(settings.billingFailure)
    if (settings.isBillingPaused && !previous.isBillingPaused) billing.pauseRequests()
    if (!settings.isBillingPaused) billing.resumeRequests()
    if (settings.isOffline !== previous.isOffline) connectivity.setOffline(settings.isOffline)
    clock.advanceTime(settings.clockOffsetMs - previous.clockOffsetMs)
  }

  applySettings(useDevSettings.getState(), DEFAULT_DEV_SETTINGS)
  useDevSettings.subscribe(applySettings)

  const oauth = createFakeOAuthService()
  return injectFaults({ ...baseServices, apiUrl, clock, connectivity, billing, oauth })
}
