import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import { View } from "react-native"

import { InlineIcon } from "./Icon"
import type { ToastVariant } from "./showToast"
import { Text } from "./Text"

const VARIANT_ICONS = {
  success: { icon: CircleCheck, tone: "accent" },
  info: { icon: Info, tone: "accent" },
  error: { icon: CircleAlert, tone: "danger" },
} as const

type ToastMessageProps = {
  message: string | undefined
  variant: ToastVariant
  /** A hidden toast stays mounted, off screen. */
  isVisible: boolean
}

export function ToastMessage({ message, variant, isVisible }: ToastMessageProps) {
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-5 max-w-120 flex-row items-center gap-2.5 rounded-panel border border-border bg-surface-muted px-4 py-3 shadow-card"
    >
      <InlineIcon {...VARIANT_ICONS[variant]} />
      <Text variant="label" className="shrink">
        {message}
      </Text>
    </View>
  )
}
