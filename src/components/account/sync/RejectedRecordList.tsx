import { groupBy } from "es-toolkit/array/groupBy"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { describeRejection } from "@/components/records/rejections"
import { useOpenRecord } from "@/components/records/useOpenRecord"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Notice } from "@/components/ui/Notice"
import { useRejectedRecords } from "@/lib/account/sync/queries"
import { getReadingTitle } from "@/lib/readings/labels"
import type { LiveRecord } from "@/lib/records/types"
import { BookOpen, Layers, LayoutGrid, RectangleVertical } from "@/lib/theme/icons"

const ICONS = { reading: BookOpen, deck: Layers, deckCard: RectangleVertical, spread: LayoutGrid }

export function RejectedRecordList() {
  const { t } = useTranslation()
  const openRecord = useOpenRecord("push")
  const { data: rejectedRecords = [] } = useRejectedRecords()

  const recordsByReason = groupBy(rejectedRecords, ({ rejection }) =>
    describeRejection(rejection, t),
  )

  function getTitle({ recordType, content }: LiveRecord): string {
    return recordType === "reading" ? getReadingTitle(content, t) : content.name
  }

  return Object.entries(recordsByReason).map(([reason, records]) => (
    <View key={reason} className="gap-2">
      <Notice variant="danger" title={t("sync.rejection.title")} body={reason} />
      <ListSection>
        {records.map(({ record }) => (
          <ListRow
            key={record.id}
            icon={ICONS[record.recordType]}
            label={getTitle(record)}
            onPress={() => openRecord(record)}
          />
        ))}
      </ListSection>
    </View>
  ))
}
