import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "@/components/ui/Tag"
import type { RecordMetadata } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { CloudAlert, Copy } from "@/lib/theme/icons"

type RecordStateTagsProps = { record: RecordMetadata }

export function RecordStateTags({ record }: RecordStateTagsProps) {
  const isCopy = isConflictCopy(record)
  const hasSyncFailed = record.syncState === "failed"
  if (!isCopy && !hasSyncFailed) return null

  return <StateTagRow isCopy={isCopy} hasSyncFailed={hasSyncFailed} />
}

/** Separate, so that a row without tags does not call `useTranslation`. */
function StateTagRow({ isCopy, hasSyncFailed }: { isCopy: boolean; hasSyncFailed: boolean }) {
  const { t } = useTranslation()

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {isCopy && <Tag icon={Copy} label={t("conflicts.title")} />}
      {hasSyncFailed && <Tag icon={CloudAlert} tone="danger" label={t("sync.rejection.title")} />}
    </View>
  )
}
