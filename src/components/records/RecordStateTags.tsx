import CloudAlert from "lucide-react-native/icons/cloud-alert"
import Copy from "lucide-react-native/icons/copy"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "@/components/ui/Tag"
import type { RecordMetadata } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"

type RecordStateTagsProps = { record: RecordMetadata }

export function RecordStateTags({ record }: RecordStateTagsProps) {
  const { t } = useTranslation()
  const hasSyncFailed = record.syncState === "failed"

  if (!isConflictCopy(record) && !hasSyncFailed) return null

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {isConflictCopy(record) && <Tag icon={Copy} label={t("conflicts.title")} />}
      {hasSyncFailed && <Tag icon={CloudAlert} tone="danger" label={t("sync.rejection.title")} />}
    </View>
  )
}
