import { View } from "react-native"
import Toast, { type ToastConfig } from "react-native-toast-message"

import type { ToastVariant } from "./showToast"
import { useToastInset } from "./toastInset"
import { ToastMessage } from "./ToastMessage"

/** In points. */
const BOTTOM_MARGIN = 12

function createRenderer(variant: ToastVariant): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return <ToastMessage variant={variant} message={text1} isVisible={isVisible} />
  }
}

const TOAST_CONFIG = {
  success: createRenderer("success"),
  info: createRenderer("info"),
  error: createRenderer("error"),
}

/** Touches pass through a toast to the screen below it. */
export function ToastHost() {
  const bottom = useToastInset()

  return (
    <View
      className="pointer-events-none absolute inset-x-0 top-0 overflow-hidden"
      style={{ bottom }}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={BOTTOM_MARGIN}
        // This option works on iOS only. The inset includes the keyboard on both platforms.
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  )
}
