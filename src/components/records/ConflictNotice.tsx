import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button, type Action } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { Sheet } from "@/components/ui/Sheet"
import { showActionError, showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import {
  useChooseVersion,
  useConflictingRecord,
  useKeepConflictCopy,
} from "@/lib/records/conflicts/queries"
import type { LiveRecord } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { Copy } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { DifferencePanel } from "./conflicts/DifferencePanel"
import { listDifferences } from "./conflicts/differences"
import { useShowUndoToast } from "./useDeleteWithUndo"
import { useOpenRecord } from "./useOpenRecord"

export type ConflictNoticeProps = {
  record: LiveRecord
  /** Asks for confirmation and deletes `record`. */
  onDelete: () => void
}

/** Shown on a conflict copy and on its source. */
export function ConflictNotice({ record, onDelete }: ConflictNoticeProps) {
  const { t } = useTranslation()
  const { data: otherRecord } = useConflictingRecord(record)
  const { mutate: keepConflictCopy, isPending } = useKeepConflictCopy()

  function keepCopy(copy: LiveRecord): void {
    keepConflictCopy(copy, {
      onSuccess: () => showToast(t("conflicts.kept")),
      onError: showActionError,
    })
  }

  if (otherRecord) {
    const copy = isConflictCopy(record) ? record : otherRecord
    return (
      <VersionChoice
        record={record}
        otherRecord={otherRecord}
        isDisabled={isPending}
        onKeepBoth={() => keepCopy(copy)}
      />
    )
  }
  if (otherRecord === undefined || !isConflictCopy(record)) return null

  const actions = [
    { label: t("conflicts.keep"), onPress: () => keepCopy(record) },
    { label: t("conflicts.delete"), onPress: onDelete },
  ]
  return (
    <ActionPanel actions={actions} isDisabled={isPending}>
      <Notice icon={Copy} title={t("conflicts.title")} body={t("conflicts.orphanBody")} />
    </ActionPanel>
  )
}

type VersionChoiceProps = {
  record: LiveRecord
  otherRecord: LiveRecord
  isDisabled: boolean
  onKeepBoth: () => void
}

function VersionChoice({ record, otherRecord, isDisabled, onKeepBoth }: VersionChoiceProps) {
  const { t } = useTranslation()
  const dateFormatter = useDateFormatter()
  const openRecord = useOpenRecord("replace")
  const showUndoToast = useShowUndoToast()
  const { mutateAsync: chooseVersion, isPending } = useChooseVersion()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const differences = listDifferences(record.content, otherRecord.content, { t, ...dateFormatter })
  const fields = differences.map(({ field }) => t(`conflicts.fields.${field}`)).join(", ")
  const summary = fields
    ? t("conflicts.differingFields", { fields })
    : t("conflicts.comparison.identical")

  function chooseThisVersion(): void {
    chooseVersion({ chosen: record, other: otherRecord }).then(deletedId => {
      showUndoToast(t("conflicts.chosen"), [deletedId])
      if (deletedId === record.id) openRecord(otherRecord)
    }, showActionError)
  }

  function openOtherVersion(): void {
    setIsSheetOpen(false)
    openRecord(otherRecord)
  }

  const actions = [
    { label: t("conflicts.choose"), onPress: chooseThisVersion },
    { label: t("conflicts.keepBoth"), onPress: onKeepBoth },
  ]
  return (
    <ActionPanel actions={actions} isDisabled={isDisabled || isPending}>
      <Notice
        icon={Copy}
        title={t(isConflictCopy(record) ? "conflicts.title" : "conflicts.sourceTitle")}
        body={`${t("conflicts.body")}\n${summary}`}
        action={{ label: t("conflicts.compare"), onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("conflicts.comparison.title")}
        onClose={() => setIsSheetOpen(false)}
      >
        {differences.length === 0 && <Text tone="muted">{summary}</Text>}
        {differences.map(difference => (
          <DifferencePanel key={difference.field} {...difference} />
        ))}
        <Button
          variant="secondary"
          className="mt-1"
          label={t("conflicts.openOther")}
          onPress={openOtherVersion}
        />
      </Sheet>
    </ActionPanel>
  )
}

type ActionPanelProps = { actions: Action[]; isDisabled: boolean; children: ReactNode }

function ActionPanel({ actions, isDisabled, children }: ActionPanelProps) {
  return (
    <View className="rounded-surface bg-surface-muted">
      {children}
      <View className="mx-3.5 flex-row flex-wrap border-t border-outline/30 py-1">
        {actions.map(action => (
          <Button
            key={action.label}
            variant="ghost"
            size="compact"
            className="grow"
            isDisabled={isDisabled}
            {...action}
          />
        ))}
      </View>
    </View>
  )
}
