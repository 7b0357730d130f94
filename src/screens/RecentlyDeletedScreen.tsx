import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { DeletionList } from "@/components/journal/recentlyDeleted/DeletionList"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useDeletions } from "@/lib/journal/recentlyDeleted/queries"

export function RecentlyDeletedScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: deletions, isSuccess, isError, refetch } = useDeletions()

  return (
    <Screen
      isPadded={isError}
      header={<ScreenHeader title={t("deletion.list.title")} onBack={navigation.goBack} />}
    >
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess && <DeletionList deletions={deletions} />}
    </Screen>
  )
}
