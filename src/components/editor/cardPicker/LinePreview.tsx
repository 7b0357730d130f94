import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import {
  getLineSelections,
  type EntryChoices,
  type LineEntry,
} from "@/lib/editor/cardPicker/parseCardLine"

import { LineEntryRow } from "./LineEntryRow"
import { SheetScrollView } from "./SheetScrollView"

type LinePreviewProps = {
  entries: LineEntry[]
  /** For each entry, the title of the position that it will fill. */
  positionTitles: string[]
  choices: EntryChoices
  footer: ReactNode
  onChoicesChange: (choices: EntryChoices) => void
  onSubmit: () => void
}

export function LinePreview({
  entries,
  positionTitles,
  choices,
  footer,
  onChoicesChange,
  onSubmit,
}: LinePreviewProps) {
  const { t } = useTranslation()
  const addButton = (
    <Button
      label={t("cardPicker.addCards", { count: entries.length })}
      isDisabled={getLineSelections(entries, choices) === null}
      onPress={onSubmit}
    />
  )

  return (
    <SheetScrollView footer={addButton}>
      {entries.map((entry, index) => (
        <LineEntryRow
          key={entry.key}
          entry={entry}
          positionTitle={positionTitles[index] ?? ""}
          choice={choices[entry.key]}
          onChoose={card => onChoicesChange({ ...choices, [entry.key]: card })}
        />
      ))}
      {footer}
    </SheetScrollView>
  )
}
