import { reloadAppAsync } from "expo"
import { getCalendars } from "expo-localization"

import { systemClock } from "./systemClock"

/**
 * Hermes caches the UTC offset, and React Native never resets that cache. After travel, `Date`
 * would keep the previous zone, and new readings would get its time, until a new runtime starts.
 */
export function reloadOnTimeZoneChange(): void {
  const initialTimeZone = getTimeZone()
  const unsubscribe = systemClock.subscribe(() => {
    if (getTimeZone() === initialTimeZone) return
    unsubscribe()
    void reloadAppAsync("The time zone changed")
  })
}

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone
}
