import * as Haptics from "expo-haptics"

// A device without a vibration motor may reject the call, which must not fail the user's action.
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError)
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError)
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError)
}
