import { showToast } from "@/components/ui/showToast"
import { i18n } from "@/lib/i18n/i18n"

export function showSaveError(): void {
  showToast(i18n.t("settings.saveFailed"), "error")
}
