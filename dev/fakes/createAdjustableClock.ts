import type { Clock } from "@/lib/services"

import { createListenerSet } from "./createListenerSet"

export interface AdjustableClock extends Clock {
  setTime(time: Date): void
  advanceTime(milliseconds: number): void
}

/** Runs at the speed of `baseClock`, shifted by an offset. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const listeners = createListenerSet()
  let offsetMs = 0

  function setOffset(nextOffsetMs: number): void {
    offsetMs = nextOffsetMs
    listeners.notifyListeners()
  }

  return {
    getNow: () => new Date(baseClock.getNow().getTime() + offsetMs),
    subscribe(listener) {
      const unsubscribeFromBase = baseClock.subscribe(listener)
      const unsubscribeFromOffset = listeners.subscribe(listener)
      return () => {
        unsubscribeFromBase()
        unsubscribeFromOffset()
      }
    },
    setTime: time => setOffset(time.getTime() - baseClock.getNow().getTime()),
    advanceTime: milliseconds => setOffset(offsetMs + milliseconds),
  }
}
