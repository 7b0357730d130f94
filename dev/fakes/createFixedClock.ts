import type { Clock } from "@/lib/services"

export function createFixedClock(time: Date): Clock {
  return { getNow: () => new Date(time), subscribe: () => () => {} }
}
