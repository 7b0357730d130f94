import { useTranslation } from "react-i18next"

import { Tag } from "@/components/ui/Tag"
import type { DrawOrdinal } from "@/lib/statistics/schema"

type DrawOrdinalTagProps = { drawOrdinal: DrawOrdinal | undefined }

export function DrawOrdinalTag({ drawOrdinal }: DrawOrdinalTagProps) {
  const { t } = useTranslation()

  if (!drawOrdinal) return null

  const { ordinal, isFirstInJournal } = drawOrdinal
  if (isFirstInJournal) return <Tag label={t("statistics.tags.firstInJournal")} />
  if (ordinal === 1) return <Tag tone="muted" label={t("statistics.tags.firstInWindow")} />
  return <Tag label={t("statistics.tags.repeated", { count: ordinal, ordinal: true })} />
}
