import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { FieldChange } from "@/lib/dataTransfer/spreadsheet/duplicates/compareReadings"
import type { ReadingUpdate } from "@/lib/dataTransfer/spreadsheet/preview"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

type ReadingUpdateRowProps = {
  update: ReadingUpdate
  dateLabel: string
  isReplaced: boolean
  onChange: (isReplaced: boolean) => void
}

/** Shows both versions of each changed field in full, so that no text is replaced unseen. */
export function ReadingUpdateRow({
  update,
  dateLabel,
  isReplaced,
  onChange,
}: ReadingUpdateRowProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { cards } = resolveReading(useCollection(), update)

  function formatValue({ field }: FieldChange, text: string) {
    if (text === "") return t("importing.updates.empty")
    const isDate = field === "date" || field === "followUpDate"
    if (isDate) return formatDate(new Date(`${text}T12:00`), "shortDayMonthYear")
    if (field === "answer" || field === "isFavorite") {
      return t(`importing.updates.answers.${text === "yes" || text === "no" ? text : "unclear"}`)
    }
    if (field !== "cards") return text
    return text.replace(/^(.*) \(reversed\)$/gm, (_line, name) =>
      t("importing.reversedCard", { name }),
    )
  }

  return (
    <Surface className="gap-2.5 p-3.5">
      <View accessible className="flex-row items-center gap-2.5">
        <CardFan cards={cards} cardWidth={32} />
        <View className="flex-1 gap-px">
          <Text variant="caption" tone="muted">
            {joinLabels([dateLabel, t("importing.rowNumber", { rowNumber: update.rowNumber })])}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {update.question || cards.map(card => card.name).join(", ")}
          </Text>
        </View>
      </View>
      {update.changes.map(change => (
        <View key={change.field} accessible className="gap-0.5">
          <Text variant="overline" tone="accent">
            {t(`importing.fields.${change.field}`)}
          </Text>
          {change.storedText !== "" && (
            <Text variant="bodySmall" tone="muted">
              {t("importing.updates.storedText", { text: formatValue(change, change.storedText) })}
            </Text>
          )}
          <Text variant="bodySmall">
            {change.storedText === ""
              ? formatValue(change, change.fileText)
              : t("importing.updates.fileText", { text: formatValue(change, change.fileText) })}
          </Text>
        </View>
      ))}
      {update.supersededCount > 0 && (
        <Text variant="bodySmall" tone="muted">
          {t("importing.updates.superseded", { count: update.supersededCount })}
        </Text>
      )}
      {update.hasConflict && (
        <CheckboxRow
          label={t("importing.updates.replace")}
          isChecked={isReplaced}
          onChange={onChange}
        />
      )}
    </Surface>
  )
}
