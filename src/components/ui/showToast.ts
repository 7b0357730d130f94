import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"

import { i18n } from "@/lib/i18n/i18n"

import type { Action } from "./Button"

const ACTION_DURATION_MS = 8000
const DURATIONS_MS = { success: 2500, info: 4000, error: 6000 }

export type ToastVariant = keyof typeof DURATIONS_MS

export function showToast(message: string, variant: ToastVariant = "success"): void {
  Toast.show({ type: variant, text1: message, visibilityTime: DURATIONS_MS[variant] })
  AccessibilityInfo.announceForAccessibility(message)
}

/** A success message with a button, such as Undo. */
export function showActionToast(message: string, action: Action): void {
  Toast.show({
    type: "success",
    text1: message,
    visibilityTime: ACTION_DURATION_MS,
    props: { action },
  })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showActionError(): void {
  showToast(i18n.t("common.actionFailed"), "error")
}

export function showSaveError(): void {
  showToast(i18n.t("settings.saveFailed"), "error")
}
