import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"

import { ToastMessage } from "./ToastMessage"

/** In points: above the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 84

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage variant="success" message={text1} />,
  info: ({ text1 }) => <ToastMessage variant="info" message={text1} />,
  error: ({ text1 }) => <ToastMessage variant="error" message={text1} />,
}

/** Touches pass through a toast to the screen below it. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets()
  // Toast avoids the keyboard by itself on iOS only.
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height)

  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  )
}
