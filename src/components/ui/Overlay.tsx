import { createContext, use, useState, type ReactNode } from "react"
import { Modal, Platform, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { FullWindowOverlay } from "react-native-screens"

import { FontScaleLimitContext } from "./Text"

type OverlayProps = {
  onClose: () => void
  children: ReactNode
  label?: string
}

/** While this is true, a newly mounted Overlay renders nothing, and a visible one stays visible. */
export const IsOverlayBlockedContext = createContext(false)

/** A transparent layer above every screen, closed by Android Back and VoiceOver's escape gesture. */
export function Overlay({ onClose, children, label }: OverlayProps) {
  const isBlocked = use(IsOverlayBlockedContext)
  const [isVisible, setIsVisible] = useState(!isBlocked)
  if (!isBlocked && !isVisible) setIsVisible(true)

  if (!isVisible) return null

  // Both containers are outside the app's gesture root.
  const content = (
    <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
      {/* Takes the initial focus, so that it does not go to a control that is still off screen. */}
      <View tabIndex={-1} className="flex-1 outline-0">
        {/* An overlay that a bar opens has room for text of any size. */}
        <FontScaleLimitContext value={undefined}>{children}</FontScaleLimitContext>
      </View>
    </GestureHandlerRootView>
  )

  // On iOS a Modal is a view controller. Presenting one during another transition, such as a
  // cancelled back swipe, can leave the app unresponsive.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  )
}
