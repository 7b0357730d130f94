import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import { View } from "react-native"

import { Icon } from "./Icon"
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
}

export function ToastMessage({ message, variant }: ToastMessageProps) {
  return (
    <View className="mx-5 max-w-88 flex-row items-center gap-2.5 rounded-panel border border-border bg-surface-muted px-4 py-3 shadow-lg shadow-shadow">
      <Icon {...VARIANT_ICONS[variant]} />
      <Text variant="label" className="shrink">
        {message}
      </Text>
    </View>
  )
}
