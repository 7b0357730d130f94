import { useTranslation } from "react-i18next"

import type { Action } from "@/components/ui/action"
import { showToast } from "@/components/ui/showToast"
import { useRetryRefusals } from "@/lib/sync/queries"

export function useRetryAction(ownerId: string): Action {
  const { t } = useTranslation()
  const { mutate: retryRefusals } = useRetryRefusals()

  return {
    label: t("common.retry"),
    onPress: () =>
      retryRefusals(ownerId, { onError: () => showToast(t("common.actionFailed"), "error") }),
  }
}
