import { useTranslation } from "react-i18next"

import { createExcerpt } from "@/lib/import/excerpt"
import { COLUMN_FIELDS, type ColumnField, type MappedColumn } from "@/lib/import/schema"

import { ChoiceRow } from "./ChoiceRow"
import { COLUMN_FIELD_ICONS } from "./columnFieldIcons"

const MAX_EXCERPT_LENGTH = 30
const SELECTABLE_FIELDS = COLUMN_FIELDS.filter(field => field !== "exactValues")

type ColumnRowProps = { column: MappedColumn; onChange: (field: ColumnField) => void }

export function ColumnRow({ column, onChange }: ColumnRowProps) {
  const { t } = useTranslation()
  const name =
    createExcerpt(column.header, MAX_EXCERPT_LENGTH) ||
    t("importing.columns.unnamed", { number: column.index + 1 })
  return (
    <ChoiceRow
      label={name}
      description={createExcerpt(column.sampleValue, MAX_EXCERPT_LENGTH) || undefined}
      sheetTitle={t("importing.columns.question", { name })}
      options={SELECTABLE_FIELDS.map(field => ({
        value: field,
        icon: COLUMN_FIELD_ICONS[field],
        label: t(`importing.fields.${field}`),
      }))}
      value={column.field}
      onChange={onChange}
    />
  )
}
