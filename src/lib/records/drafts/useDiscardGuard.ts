import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

export type DiscardGuard = {
  isOpen: boolean
  /** Leaves the screen at once, and rejects if `onDiscard` does. */
  onConfirm: () => Promise<void>
  onClose: () => void
}

type DiscardControls = {
  discardGuard: DiscardGuard
  /** Turns the guard off, and calls `navigate` once that has rendered. */
  leaveScreen: (navigate: () => void) => void
  /** Performs the intercepted navigation without calling `onDiscard`. */
  resumeNavigation: () => void
}

/** Intercepts Close, Android Back and the iOS swipe while `hasChanges` is true. */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void | Promise<void>,
): DiscardControls {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null)

  usePreventRemove(hasChanges && !exit, ({ data }) => {
    dismissKeyboard()
    setBlockedAction(data.action)
  })

  useEffect(() => {
    exit?.navigate()
  }, [exit])

  function resumeNavigation(): void {
    setBlockedAction(null)
    if (blockedAction)
      setExit(exit => exit ?? { navigate: () => navigation.dispatch(blockedAction) })
  }

  async function confirmDiscard(): Promise<void> {
    resumeNavigation()
    await onDiscard?.()
  }

  return {
    discardGuard: {
      isOpen: blockedAction !== null,
      onConfirm: confirmDiscard,
      onClose: () => setBlockedAction(null),
    },
    leaveScreen: navigate => setExit({ navigate }),
    resumeNavigation,
  }
}
