import { useTranslation } from "react-i18next"

import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import type { DrawOrdinal } from "@/lib/statistics/schema"

type DrawOrdinalTagProps = { drawOrdinal: DrawOrdinal | undefined }

export function DrawOrdinalTag({ drawOrdinal }: DrawOrdinalTagProps) {
  const { t } = useTranslation()

  if (!drawOrdinal) return null

  const { ordinal, isFirstInJournal } = drawOrdinal
  if (ordinal > 1) {
    return <Tag label={t("statistics.tags.repeated", { count: ordinal, ordinal: true })} />
  }

  // Most cards of a spread are first draws, so only a repeat is highlighted.
  return (
    <Text variant="caption" tone="muted" className="-mt-1 w-full font-body">
      {t(isFirstInJournal ? "statistics.tags.firstInJournal" : "statistics.tags.firstInWindow")}
    </Text>
  )
}
