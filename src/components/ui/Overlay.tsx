import type { ReactNode } from "react"
import { Modal, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"

type OverlayProps = {
  onClose: () => void
  children: ReactNode
  label?: string
}

/**
 * A transparent native window above every screen, closed by Android Back. It has no native
 * transition, because iOS does not present a modal while the previous one is animating out.
 */
export function Overlay({ onClose, children, label }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        {/* Takes the initial focus, so that it does not go to a control that is still off screen. */}
        <View tabIndex={-1} className="flex-1 outline-0">
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  )
}
