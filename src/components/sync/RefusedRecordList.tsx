import BookOpen from "lucide-react-native/icons/book-open"
import Layers from "lucide-react-native/icons/layers"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Notice } from "@/components/ui/Notice"
import { getReadingTitle } from "@/lib/readings/labels"
import { useRefusedRecords } from "@/lib/sync/queries"
import type { LiveRecord } from "@/lib/sync/schema"

import { describeRefusal } from "./describeRefusal"
import { useOpenRecord } from "./useOpenRecord"

const ICONS = { reading: BookOpen, deck: Layers }

export function RefusedRecordList() {
  const { t } = useTranslation()
  const openRecord = useOpenRecord("push")
  const { data: refusedRecords = [] } = useRefusedRecords()

  const recordsByReason = new Map<string, LiveRecord[]>()
  for (const { record, refusal } of refusedRecords) {
    const reason = describeRefusal(refusal, t)
    recordsByReason.set(reason, [...(recordsByReason.get(reason) ?? []), record])
  }

  function getTitle({ recordType, content }: LiveRecord): string {
    return recordType === "deck" ? content.name : getReadingTitle(content, t)
  }

  return [...recordsByReason].map(([reason, records]) => (
    <View key={reason} className="gap-2">
      <Notice variant="danger" title={t("sync.refusal.title")} body={reason} />
      <ListSection>
        {records.map(record => (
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
