import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListSection } from "@/components/ui/ListSection"
import { assignColumnField } from "@/lib/dataTransfer/spreadsheet/columns/reconcileColumns"
import type { ColumnField, ImportChoices } from "@/lib/dataTransfer/spreadsheet/format/types"
import type { ImportPreview } from "@/lib/dataTransfer/spreadsheet/preview"
import { useCollection } from "@/lib/records/context"

import { ChoiceRow } from "./ChoiceRow"
import { ColumnRow } from "./ColumnRow"
import { useImportQuestions } from "./useImportQuestions"

type ImportSettingsProps = {
  preview: ImportPreview
  choices: ImportChoices
  onChange: (choices: ImportChoices) => void
}

export function ImportSettings({ preview, choices, onChange }: ImportSettingsProps) {
  const { t } = useTranslation()
  const { decks } = useCollection()
  const questions = useImportQuestions(preview)
  const columns = choices.columnMapping ?? preview.columnMapping
  const deckOptions = decks.map(({ id, content }) => ({ value: id, label: content.name }))

  function changeField(columnIndex: number, field: ColumnField) {
    onChange({
      ...choices,
      columnMapping: assignColumnField(columns, columnIndex, field),
      // The chosen order was that of the previous date column.
      dateOrder: field === "date" ? undefined : choices.dateOrder,
    })
  }

  return (
    <View className="gap-3.5">
      <ListSection title={t("importing.columns.title")} footer={t("importing.columns.footer")}>
        {columns.map(column => (
          <ColumnRow
            key={column.index}
            column={column}
            onChange={field => changeField(column.index, field)}
          />
        ))}
      </ListSection>
      {questions.length > 0 && (
        <ListSection>
          {questions.map(({ choice, label, title, options }) => (
            <ChoiceRow
              key={choice}
              label={label}
              sheetTitle={title}
              options={options}
              value={choices[choice]}
              onChange={value => onChange({ ...choices, [choice]: value })}
            />
          ))}
        </ListSection>
      )}
      {decks.length > 0 && (
        <ListSection footer={t("importing.defaultDeck.footer")}>
          <ChoiceRow
            label={t("importing.defaultDeck.label")}
            sheetTitle={t("importing.defaultDeck.label")}
            options={[{ value: null, label: t("importing.defaultDeck.none") }, ...deckOptions]}
            value={choices.defaultDeckId ?? null}
            onChange={defaultDeckId => onChange({ ...choices, defaultDeckId })}
          />
        </ListSection>
      )}
    </View>
  )
}
