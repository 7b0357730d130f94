import { useEffect, useEffectEvent } from "react"
import { AppState } from "react-native"

/** Calls `callback` on mount and each time that the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const runCallback = useEffectEvent(callback)

  useEffect(() => {
    runCallback()
    const subscription = AppState.addEventListener("change", state => {
      if (state === "active") runCallback()
    })
    return () => subscription.remove()
  }, [])
}
