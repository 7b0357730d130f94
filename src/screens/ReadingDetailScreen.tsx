import { useState } from "react"

import { ShareReadingButton } from "@/components/dataTransfer/sharing/ShareReadingButton"
import { DormantReadingNotice } from "@/components/readings/DormantReadingNotice"
import { ReadingActions } from "@/components/readings/ReadingActions"
import { ReadingDetail } from "@/components/readings/ReadingDetail"
import { UnavailableReading } from "@/components/readings/UnavailableReading"
import { DeleteRecordDialog } from "@/components/records/DeleteRecordDialog"
import { KeptCopyState } from "@/components/records/KeptCopyState"
import { RecordSyncNotices } from "@/components/records/RecordSyncNotices"
import { ErrorState } from "@/components/ui/ErrorState"
import { LazyScrollScreen } from "@/components/ui/LazyScrollScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { useReadingWithDormancy } from "@/lib/readings/queries"
import type { RootScreenProps } from "@/navigation/routes"

export function ReadingDetailScreen({ navigation, route }: RootScreenProps<"ReadingDetail">) {
  const { readingId, isOpenedAfterSave = false } = route.params
  const { data, isError, refetch } = useReadingWithDormancy(readingId)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

  if (!data?.reading || (data.isDormant && !isOpenedAfterSave)) {
    return (
      <LazyScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
        {isError && <ErrorState onRetry={refetch} />}
        {!isError && data?.reading && <UnavailableReading isDormant />}
        {!isError && data?.reading === null && (
          <KeptCopyState recordType="reading" id={readingId}>
            <UnavailableReading isDormant={false} />
          </KeptCopyState>
        )}
      </LazyScrollScreen>
    )
  }

  const { reading, isDormant } = data
  const openDeleteDialog = () => setIsDeleteDialogOpen(true)
  const actions = (
    <ReadingActions
      reading={reading}
      shareButton={<ShareReadingButton content={reading.content} />}
      onDelete={openDeleteDialog}
    />
  )

  return (
    <LazyScrollScreen header={<ScreenHeader onBack={navigation.goBack} actions={actions} />}>
      <DormantReadingNotice occurredAt={reading.content.occurredAt} isDormant={isDormant} />
      <RecordSyncNotices record={reading} onDelete={openDeleteDialog} />
      <ReadingDetail reading={reading} />
      {isDeleteDialogOpen && (
        <DeleteRecordDialog
          record={reading}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </LazyScrollScreen>
  )
}
