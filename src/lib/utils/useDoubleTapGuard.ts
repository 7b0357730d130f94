import { useRef } from "react"

const MAX_DOUBLE_TAP_INTERVAL_MS = 400

/**
 * For a control whose action moves another target under the finger. Call the result on each tap: it
 * returns true for the second tap of a double tap. Taps with different values of `key` are unrelated.
 */
export function useDoubleTapGuard(): (key?: string) => boolean {
  const lastTapRef = useRef({ key: "", time: -Infinity })

  return (key = "") => {
    const time = Date.now()
    const lastTap = lastTapRef.current
    if (key === lastTap.key && Math.abs(time - lastTap.time) < MAX_DOUBLE_TAP_INTERVAL_MS)
      return true
    lastTapRef.current = { key, time }
    return false
  }
}
