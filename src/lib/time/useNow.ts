import { useEffect, useState } from "react"

import { useServices } from "@/lib/services"

import { subscribeToMinutes } from "./subscribeToMinutes"

/** Renders the caller every minute. For the date alone, use `useCurrentDate`. */
export function useNow(): Date {
  const { clock } = useServices()
  const [now, setNow] = useState(() => clock.getNow())
  useEffect(() => subscribeToMinutes(clock, () => setNow(clock.getNow())), [clock])
  return now
}
