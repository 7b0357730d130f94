import { useTranslation } from "react-i18next"

import { Tag } from "@/components/ui/Tag"
import type { DrawOrdinal } from "@/lib/statistics/types"

export function DrawOrdinalTag({ ordinal, isFirstInJournal }: DrawOrdinal) {
  const { t } = useTranslation()

  if (isFirstInJournal) {
    return <Tag tone="muted" label={t("statistics.tags.firstInJournal")} className="py-0" />
  }
  if (ordinal === 1) return null

  return (
    <Tag
      label={t("statistics.tags.repeated", { count: ordinal, ordinal: true })}
      className="py-0"
    />
  )
}
