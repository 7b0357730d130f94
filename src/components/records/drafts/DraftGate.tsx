import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useDraftSession } from "@/lib/records/drafts/queries"
import type { DraftRequest } from "@/lib/records/drafts/sessions"
import type { DraftSession, EditableRecord } from "@/lib/records/drafts/types"
import { BookDashed } from "@/lib/theme/icons"

type DraftGateProps<EditedRecord extends EditableRecord, Values> = DraftRequest<
  EditedRecord,
  Values
> & {
  children: (session: DraftSession<Values>) => ReactNode
}

/** Opens an editor on the stored draft of `recordId`, or else on its record. */
export function DraftGate<EditedRecord extends EditableRecord, Values>({
  children: renderEditor,
  ...request
}: DraftGateProps<EditedRecord, Values>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: session, isPending, isError, refetch } = useDraftSession(request)

  function renderMessage(message: ReactNode) {
    return (
      <ScrollScreen header={<ScreenHeader onClose={navigation.goBack} />}>{message}</ScrollScreen>
    )
  }

  if (isPending) return <Screen />
  if (isError) return renderMessage(<ErrorState onRetry={refetch} />)
  if (session) return renderEditor(session)
  return renderMessage(
    <EmptyState
      icon={BookDashed}
      title={t("drafts.missing")}
      action={{ label: t("common.back"), onPress: navigation.goBack }}
    />,
  )
}
