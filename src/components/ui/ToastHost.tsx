import { StyleSheet, View } from "react-native"
import Toast, { type ToastConfig } from "react-native-toast-message"

import type { ToastVariant } from "./showToast"
import { useToastInset } from "./toastInset"
import { ToastMessage } from "./ToastMessage"

/** In points. */
const BOTTOM_MARGIN = 12

function createRenderer(variant: ToastVariant): ToastConfig[string] {
  return function renderToast({ text1, isVisible, props }) {
    return (
      <ToastMessage
        variant={variant}
        message={text1}
        action={props?.action}
        isVisible={isVisible}
      />
    )
  }
}

const TOAST_CONFIG = {
  success: createRenderer("success"),
  info: createRenderer("info"),
  error: createRenderer("error"),
}

const styles = StyleSheet.create({ host: { pointerEvents: "box-none" } })

export function ToastHost() {
  const bottom = useToastInset()

  return (
    <View
      testID="toast-host"
      className="absolute inset-x-0 top-0 overflow-hidden"
      style={[styles.host, { bottom }]}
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
