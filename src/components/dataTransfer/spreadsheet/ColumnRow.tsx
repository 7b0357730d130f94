import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { ListRowContent } from "@/components/ui/ListRowContent"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { Tag } from "@/components/ui/Tag"
import {
  COLUMN_FIELDS,
  type ColumnField,
  type MappedColumn,
} from "@/lib/dataTransfer/spreadsheet/format/types"
import { ChevronRight } from "@/lib/theme/icons"
import { createExcerpt } from "@/lib/utils/text"

import { COLUMN_FIELD_ICONS } from "./columnFieldIcons"

const MAX_EXCERPT_LENGTH = 30
const SELECTABLE_FIELDS = COLUMN_FIELDS.filter(field => field !== "roundTripFields")

type ColumnRowProps = { column: MappedColumn; onChange: (field: ColumnField) => void }

export function ColumnRow({ column, onChange }: ColumnRowProps) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const name =
    createExcerpt(column.header, MAX_EXCERPT_LENGTH) ||
    t("importing.columns.unnamed", { number: column.index + 1 })
  const options = SELECTABLE_FIELDS.map(field => ({
    value: field,
    icon: COLUMN_FIELD_ICONS[field],
    label: t(`importing.fields.${field}`),
  }))
  const selectedOption = options.find(({ value }) => value === column.field)
  // The last column of the app's own CSV is not the user's to map.
  if (!selectedOption) return null

  return (
    <>
      <Pressable role="button" onPress={() => setIsOpen(true)} className="active:opacity-60">
        <ListRowContent
          label={name}
          description={createExcerpt(column.sampleValue, MAX_EXCERPT_LENGTH) || undefined}
        >
          <Tag
            label={selectedOption.label}
            icon={selectedOption.icon}
            tone={column.field === "ignored" ? "muted" : "accent"}
            className="max-w-3/5"
          />
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </ListRowContent>
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        title={t("importing.columns.question", { name })}
        options={options}
        value={selectedOption.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
