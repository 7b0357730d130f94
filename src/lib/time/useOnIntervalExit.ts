import { useEffect, useEffectEvent } from "react"

import { useServices } from "@/lib/services"

import { DAY_MS } from "./durations"

// setTimeout fires at once for a delay above 2^31 - 1 ms, which is under 25 days.
const MAX_DELAY_MS = DAY_MS

/** In milliseconds since the Unix epoch. `endTime` is exclusive and may be Infinity. */
export type TimeInterval = { startTime: number; endTime: number }

/** Calls `callback` when the clock reaches `endTime`, or jumps to a time outside `interval`. */
export function useOnIntervalExit(interval: TimeInterval | undefined, callback: () => void): void {
  const { clock } = useServices()
  const runCallback = useEffectEvent(callback)

  useEffect(() => {
    if (!interval) return
    let timeout: ReturnType<typeof setTimeout> | undefined

    const checkTime = (): void => {
      clearTimeout(timeout)
      const time = clock.getNow().getTime()
      if (time < interval.startTime || time >= interval.endTime) runCallback()
      else timeout = setTimeout(checkTime, Math.min(interval.endTime - time, MAX_DELAY_MS))
    }

    checkTime()
    const unsubscribe = clock.subscribe(checkTime)
    return () => {
      clearTimeout(timeout)
      unsubscribe()
    }
  }, [clock, interval])
}
