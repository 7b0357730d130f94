import { StyleSheet, View } from "react-native"
import Toast from "react-native-toast-message"

import { CircleAlert, CircleCheck, Info } from "@/lib/theme/icons"

import { Button, type Action } from "./Button"
import { InlineIcon } from "./Icon"
import type { ToastVariant } from "./showToast"
import { Text } from "./Text"
import { DarkThemeProvider } from "./themeProviders"

const VARIANT_ICONS = {
  success: { icon: CircleCheck, tone: "accent" },
  info: { icon: Info, tone: "accent" },
  error: { icon: CircleAlert, tone: "danger" },
} as const

type ToastMessageProps = {
  message: string | undefined
  variant: ToastVariant
  action?: Action
  /** A hidden toast stays mounted, off screen. */
  isVisible: boolean
}

const styles = StyleSheet.create({ passive: { pointerEvents: "none" } })

/** Touches pass through a toast without an `action` to the screen below it. */
export function ToastMessage({ message, variant, action, isVisible }: ToastMessageProps) {
  function runAction() {
    Toast.hide()
    action?.onPress()
  }

  return (
    // In the light theme, a toast would have the colour of the notices that it covers.
    <DarkThemeProvider>
      <View
        aria-hidden={!isVisible}
        style={!(action && isVisible) && styles.passive}
        className="mx-5 max-w-120 flex-row items-center gap-2.5 rounded-panel border border-outline bg-surface-muted px-4 py-3 shadow-card"
      >
        <InlineIcon {...VARIANT_ICONS[variant]} />
        <Text variant="label" className="shrink">
          {message}
        </Text>
        {action && (
          <Button
            variant="ghost"
            size="compact"
            className="-my-3 -mr-2"
            label={action.label}
            onPress={runAction}
          />
        )}
      </View>
    </DarkThemeProvider>
  )
}
