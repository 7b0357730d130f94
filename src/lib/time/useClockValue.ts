import { useEffect, useState, useSyncExternalStore } from "react"

import { useServices } from "@/lib/services"

import { subscribeToMinutes } from "./subscribeToMinutes"

/** Evaluates `selectValue` every minute, and renders the caller only when the result changes. */
export function useClockValue<Value extends string>(selectValue: (now: Date) => Value): Value {
  const { clock } = useServices()
  return useSyncExternalStore(
    listener => subscribeToMinutes(clock, listener),
    () => selectValue(clock.getNow()),
  )
}

/** Renders the caller every minute. For the date alone, use `useCurrentDate`. */
export function useNow(): Date {
  const { clock } = useServices()
  const [now, setNow] = useState(() => clock.getNow())
  useEffect(() => subscribeToMinutes(clock, () => setNow(clock.getNow())), [clock])
  return now
}
