import { useTranslation } from "react-i18next"

import { Button, type Action } from "@/components/ui/Button"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { showToast } from "@/components/ui/showToast"
import { useShareLog } from "@/lib/logging/queries"
import { LifeBuoy } from "@/lib/theme/icons"

export function ShareLogSection() {
  const { t } = useTranslation()
  const action = useShareLogAction()

  return (
    <ListSection title={t("startup.errorLog.title")} footer={t("startup.errorLog.description")}>
      <ListRow hasChevron={false} {...action} />
    </ListSection>
  )
}

/** For the error screens, from which Settings cannot be opened. */
export function ShareLogButton() {
  const action = useShareLogAction()

  return <Button variant="ghost" {...action} />
}

function useShareLogAction(): Action & { isLoading: boolean } {
  const { t } = useTranslation()
  const { mutate: shareLog, isPending } = useShareLog()

  return {
    label: t("startup.errorLog.share"),
    icon: LifeBuoy,
    isLoading: isPending,
    onPress: () =>
      shareLog(undefined, {
        onSuccess: result => result === "empty" && showToast(t("startup.errorLog.empty"), "info"),
        onError: () => showToast(t("startup.errorLog.shareFailed"), "error"),
      }),
  }
}
