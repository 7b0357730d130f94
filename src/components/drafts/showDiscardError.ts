import { showToast } from "@/components/ui/showToast"
import { i18n } from "@/lib/i18n/i18n"

export function showDiscardError(): void {
  showToast(i18n.t("editor.draft.errors.discardFailed"), "error")
}
