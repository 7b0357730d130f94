import { useTranslation } from "react-i18next"

import type { Action } from "@/components/ui/Button"
import { showActionError } from "@/components/ui/showToast"
import { useRetryRejections } from "@/lib/account/sync/queries"

export function useRetryAction(): Action {
  const { t } = useTranslation()
  const { mutate: retryRejections } = useRetryRejections()

  return {
    label: t("common.retry"),
    onPress: () => retryRejections(undefined, { onError: showActionError }),
  }
}
