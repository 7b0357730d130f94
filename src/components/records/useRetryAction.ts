import { useTranslation } from "react-i18next"

import type { Action } from "@/components/ui/Button"
import { showActionError } from "@/components/ui/showToast"
import { useRetryRejections } from "@/lib/account/sync/queries"

export function useRetryAction(ownerId: string): Action {
  const { t } = useTranslation()
  const { mutate: retryRejections } = useRetryRejections()

  return {
    label: t("common.retry"),
    onPress: () => retryRejections(ownerId, { onError: showActionError }),
  }
}
