import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { useConflictingRecord } from "@/lib/records/conflicts/queries"
import type { RecordType } from "@/lib/records/types"
import { Copy } from "@/lib/theme/icons"

import { useOpenRecord } from "./useOpenRecord"

type KeptCopyStateProps = { recordType: RecordType; id: string; children: ReactNode }

/** Links the screen of a deleted record to its conflict copy. Shows `children` if it has none. */
export function KeptCopyState({ recordType, id, children }: KeptCopyStateProps) {
  const { t } = useTranslation()
  const openRecord = useOpenRecord("replace")
  const { data: copy, isPending } = useConflictingRecord({ recordType, id, conflictSourceId: null })

  if (isPending) return null
  if (!copy) return children

  return (
    <EmptyState
      icon={Copy}
      title={t("conflicts.keptCopy.title")}
      body={t("conflicts.keptCopy.body")}
      action={{ label: t("conflicts.keptCopy.action"), onPress: () => openRecord(copy) }}
    />
  )
}
