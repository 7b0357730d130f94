import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "@/components/ui/Tag"
import type { RecordMetadata } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { CloudAlert, Copy } from "@/lib/theme/icons"

type RecordStateTagsProps = { record: RecordMetadata }

export function hasStateTags(record: RecordMetadata): boolean {
  return isConflictCopy(record) || record.syncState === "failed"
}

export function RecordStateTags({ record }: RecordStateTagsProps) {
  const { t } = useTranslation()
  const hasSyncFailed = record.syncState === "failed"

  if (!hasStateTags(record)) return null

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {isConflictCopy(record) && <Tag icon={Copy} label={t("conflicts.title")} />}
      {hasSyncFailed && <Tag icon={CloudAlert} tone="danger" label={t("sync.rejection.title")} />}
    </View>
  )
}
