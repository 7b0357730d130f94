import { useEffect, useState } from "react"

import { useServices } from "@/lib/services"

import { MINUTE_MS } from "./durations"

/** The current time, refreshed as each minute begins and whenever the clock jumps. */
export function useNow(): Date {
  const { clock } = useServices()
  const [now, setNow] = useState(() => clock.getNow())

  useEffect(() => {
    const refreshNow = (): void => setNow(clock.getNow())
    const timeout = setTimeout(refreshNow, MINUTE_MS - (now.getTime() % MINUTE_MS))
    const unsubscribe = clock.subscribe(refreshNow)
    return () => {
      clearTimeout(timeout)
      unsubscribe()
    }
  }, [clock, now])

  return now
}
