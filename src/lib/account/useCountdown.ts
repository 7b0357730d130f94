import { useEffect, useState } from "react"

import { useServices } from "@/lib/services"
import { SECOND_MS } from "@/lib/time/durations"

type Countdown = { remainingSeconds: number; restartCountdown: () => void }

/** Counts down from `totalSeconds`, starting on mount. Time in the background counts too. */
export function useCountdown(totalSeconds: number): Countdown {
  const { clock } = useServices()
  const [startedAt, setStartedAt] = useState(() => clock.getNow())
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds)
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    function updateRemainingSeconds(): void {
      const elapsedSeconds = (clock.getNow().getTime() - startedAt.getTime()) / SECOND_MS
      setRemainingSeconds(Math.max(0, Math.round(totalSeconds - elapsedSeconds)))
    }
    const interval = setInterval(updateRemainingSeconds, SECOND_MS)
    const unsubscribe = clock.subscribe(updateRemainingSeconds)
    return () => {
      clearInterval(interval)
      unsubscribe()
    }
  }, [clock, startedAt, totalSeconds, isRunning])

  function restartCountdown(): void {
    setStartedAt(clock.getNow())
    setRemainingSeconds(totalSeconds)
  }

  return { remainingSeconds, restartCountdown }
}
