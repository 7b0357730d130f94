import { useSyncExternalStore } from "react"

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
