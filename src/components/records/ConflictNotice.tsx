import Copy from "lucide-react-native/icons/copy"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useConflictingRecord, useKeepConflictCopy } from "@/lib/account/sync/queries"
import type { LiveRecord } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"

import { useOpenRecord } from "./useOpenRecord"

export type ConflictNoticeProps = {
  record: LiveRecord
  /** Asks for confirmation and deletes `record`. */
  onDelete: () => void
  /** Replaces the default write, which would leave an open editor with a stale base version. */
  onKeep?: () => void
}

/** Shown on a conflict copy and on its source, each with a link to the other. */
export function ConflictNotice({ record, onDelete, onKeep }: ConflictNoticeProps) {
  const { t } = useTranslation()
  const openRecord = useOpenRecord("replace")
  const { data: otherRecord } = useConflictingRecord(record)
  const { mutate: keepConflictCopy, isPending } = useKeepConflictCopy()
  const linkAction = otherRecord
    ? { label: t("sync.conflict.openOther"), onPress: () => openRecord(otherRecord) }
    : undefined

  function keepCopy(): void {
    keepConflictCopy(record, {
      onSuccess: () => showToast(t("sync.conflict.kept")),
      onError: () => showToast(t("common.actionFailed"), "error"),
    })
  }

  if (!isConflictCopy(record)) {
    if (!linkAction) return null
    return <Notice icon={Copy} body={t("sync.conflict.sourceBody")} action={linkAction} />
  }

  return (
    <View className="rounded-surface bg-surface-muted">
      <Notice
        icon={Copy}
        title={t("sync.conflict.title")}
        body={t(otherRecord === null ? "sync.conflict.orphanBody" : "sync.conflict.copyBody")}
        action={linkAction}
      />
      <View className="mx-3.5 flex-row flex-wrap border-t border-outline/30 py-1">
        <Button
          variant="ghost"
          size="compact"
          className="grow"
          label={t("sync.conflict.keep")}
          isDisabled={isPending}
          onPress={onKeep ?? keepCopy}
        />
        <Button
          variant="ghost"
          size="compact"
          className="grow"
          label={t("sync.conflict.delete")}
          onPress={onDelete}
        />
      </View>
    </View>
  )
}
