import { useTranslation } from "react-i18next"

import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { SkippedRow } from "@/lib/dataTransfer/spreadsheet/format/types"

type SkippedRowItemProps = { row: SkippedRow }

export function SkippedRowItem({ row: { rowNumber, reason, excerpt } }: SkippedRowItemProps) {
  const { t } = useTranslation()
  return (
    <Surface accessible className="gap-0.5 py-3">
      <Text variant="overline" tone="accent">
        {t("importing.rowNumber", { rowNumber })}
      </Text>
      <Text variant="labelStrong">{t(`importing.skipReasons.${reason}`)}</Text>
      {excerpt !== "" && (
        <Text variant="bodySmall" tone="muted" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </Surface>
  )
}
