import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { getReadingTitle } from "@/lib/readings/labels"
import { useRefusedRecords } from "@/lib/sync/queries"

import { describeRefusal } from "./describeRefusal"
import { useOpenRecord } from "./useOpenRecord"

export function RefusedRecordList() {
  const { t } = useTranslation()
  const openRecord = useOpenRecord("push")
  const { data: refusedRecords = [] } = useRefusedRecords()
  if (refusedRecords.length === 0) return null

  return (
    <ListSection title={t("sync.refusal.title")}>
      {refusedRecords.map(({ record, refusal }) => (
        <ListRow
          key={record.id}
          label={
            record.recordType === "deck" ? record.content.name : getReadingTitle(record.content, t)
          }
          description={describeRefusal(refusal, t)}
          onPress={() => openRecord(record)}
        />
      ))}
    </ListSection>
  )
}
