import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"

import { i18n } from "@/lib/i18n/i18n"

const DURATIONS_MS = { success: 2500, info: 4000, error: 6000 }

export type ToastVariant = keyof typeof DURATIONS_MS

export function showToast(message: string, variant: ToastVariant = "success"): void {
  Toast.show({ type: variant, text1: message, visibilityTime: DURATIONS_MS[variant] })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showSaveError(): void {
  showToast(i18n.t("settings.saveFailed"), "error")
}
