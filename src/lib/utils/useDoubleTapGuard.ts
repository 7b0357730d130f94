import { useRef } from "react"

const MAX_DOUBLE_TAP_INTERVAL_MS = 400

/**
 * For a control whose action moves another target under the finger. Call the result on each tap: it
 * returns true for the second tap of a double tap.
 */
export function useDoubleTapGuard(): () => boolean {
  const lastTapTimeRef = useRef(-Infinity)

  return () => {
    const time = Date.now()
    if (Math.abs(time - lastTapTimeRef.current) < MAX_DOUBLE_TAP_INTERVAL_MS) return true
    lastTapTimeRef.current = time
    return false
  }
}
