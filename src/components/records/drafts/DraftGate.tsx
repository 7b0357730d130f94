import { useNavigation } from "@react-navigation/native"
import BookDashed from "lucide-react-native/icons/book-dashed"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useDraftSessions } from "@/lib/records/drafts/queries"
import type { DraftRequest } from "@/lib/records/drafts/sessions"
import { getEditedRecordId, type DraftSession } from "@/lib/records/drafts/types"
import type { JournalRecord } from "@/lib/records/types"

import { DraftConflictPrompt } from "./DraftConflictPrompt"

type DraftGateProps<EditedRecord extends JournalRecord, Values> = DraftRequest<
  EditedRecord,
  Values
> & {
  children: (session: DraftSession<Values>) => ReactNode
}

/** Opens an editor on its stored draft or its record. Another record's draft is resolved first. */
export function DraftGate<EditedRecord extends JournalRecord, Values>({
  children: renderEditor,
  ...request
}: DraftGateProps<EditedRecord, Values>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sessions, isPending, isError, refetch } = useDraftSessions(request)
  const [isResumed, setIsResumed] = useState(false)

  function renderMessage(message: ReactNode) {
    return (
      <ScrollScreen header={<ScreenHeader onClose={navigation.goBack} />}>{message}</ScrollScreen>
    )
  }

  if (isPending) return <Screen />
  if (isError) return renderMessage(<ErrorState onRetry={refetch} />)

  const { stored, requested } = sessions
  if (stored) {
    if (isResumed || getEditedRecordId(stored) === request.recordId) return renderEditor(stored)
    return renderMessage(
      <DraftConflictPrompt
        draftKey={stored.key}
        onResume={() => setIsResumed(true)}
        onDiscarded={refetch}
      />,
    )
  }
  if (requested) return renderEditor(requested)
  return renderMessage(
    <EmptyState
      icon={BookDashed}
      title={t("editor.draft.missing")}
      action={{ label: t("common.back"), onPress: navigation.goBack }}
    />,
  )
}
