import type { Services } from "@/lib/services"

import { MINUTE_MS } from "./durations"

/** Calls `listener` as each minute begins and when the clock jumps. Returns the cleanup. */
export function subscribeToMinutes(clock: Services["clock"], listener: () => void): () => void {
  let timeout = scheduleTick()

  function scheduleTick(): ReturnType<typeof setTimeout> {
    return setTimeout(handleTick, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS))
  }

  function handleTick(): void {
    clearTimeout(timeout)
    timeout = scheduleTick()
    listener()
  }

  const unsubscribe = clock.subscribe(handleTick)
  return () => {
    clearTimeout(timeout)
    unsubscribe()
  }
}
