import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { useState } from "react"
import { Keyboard } from "react-native"

export type DiscardGuard = { isOpen: boolean; onConfirm: () => void; onClose: () => void }

/** Intercepts Close, Android Back and the iOS swipe while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean, onDiscard: () => void): DiscardGuard {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  function confirmDiscard(): void {
    if (!blockedAction) return
    setBlockedAction(null)
    onDiscard()
    navigation.dispatch(blockedAction)
  }

  return {
    isOpen: blockedAction !== null,
    onConfirm: confirmDiscard,
    onClose: () => setBlockedAction(null),
  }
}
