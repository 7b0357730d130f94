import { useEffect, useState, useSyncExternalStore } from "react"

import { useServices } from "@/lib/services"

import { formatIsoDate } from "./localTime"
import { subscribeToMinutes } from "./subscribeToMinutes"

/** The device's date, as "YYYY-MM-DD". Renders the caller only when it changes. */
export function useCurrentDate(): string {
  const { clock } = useServices()
  return useSyncExternalStore(
    listener => subscribeToMinutes(clock, listener),
    () => formatIsoDate(clock.getNow()),
  )
}

/** Renders the caller every minute. For the date alone, use `useCurrentDate`. */
export function useNow(): Date {
  const { clock } = useServices()
  const [now, setNow] = useState(() => clock.getNow())
  useEffect(() => subscribeToMinutes(clock, () => setNow(clock.getNow())), [clock])
  return now
}
