import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"

import type { Action } from "@/components/ui/Button"
import { showActionError } from "@/components/ui/showToast"
import { useRetryRejections } from "@/lib/account/sync/queries"
import type { Rejection } from "@/lib/account/sync/rejections"

const SIZE_ERROR_CODES = new Set<string | null>(["limit_exceeded", "payload_too_large"])

export function describeRejection({ subject, errorCode }: Rejection, t: TFunction): string {
  if (errorCode === "media_quota_exceeded") return t("sync.rejection.photo.overQuota")
  if (errorCode === "record_quota_exceeded") return t("sync.rejection.record.overQuota")
  return t(`sync.rejection.${subject}.${SIZE_ERROR_CODES.has(errorCode) ? "tooLarge" : "invalid"}`)
}

export function useRetryAction(): Action {
  const { t } = useTranslation()
  const { mutate: retryRejections } = useRetryRejections()

  return {
    label: t("common.retry"),
    onPress: () => retryRejections(undefined, { onError: showActionError }),
  }
}
