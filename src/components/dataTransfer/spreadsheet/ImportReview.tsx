import { FlashList } from "@shopify/flash-list"
import { xor } from "es-toolkit/array/xor"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { FlashListCell } from "@/components/ui/FlashListCell"
import { IconButton } from "@/components/ui/IconButton"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import type {
  ImportChoices,
  ParsedReading,
  SkippedRow,
} from "@/lib/dataTransfer/spreadsheet/format/types"
import {
  findEmptyReason,
  type ReadingUpdate,
  type ImportPreview,
} from "@/lib/dataTransfer/spreadsheet/preview"
import { FolderOpen } from "@/lib/theme/icons"
import { SCREEN_PADDING } from "@/lib/theme/layout"
import { getRecordedTime } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { ImportHeader } from "./ImportHeader"
import { ImportOverview, type ReviewTab } from "./ImportOverview"
import { ImportReviewFooter, type ImportActionProps } from "./ImportReviewFooter"
import { ImportSettings } from "./ImportSettings"
import { ParsedReadingRow } from "./ParsedReadingRow"
import { ReadingUpdateRow } from "./ReadingUpdateRow"
import { SkippedRowItem } from "./SkippedRowItem"

/** With nothing to import, the review opens where the cause is. */
const INITIAL_TABS = {
  no_date_column: "columns",
  no_card_column: "columns",
  only_duplicates: "skippedRows",
  only_skipped_rows: "skippedRows",
} as const

type ReviewItem = ParsedReading | ReadingUpdate | SkippedRow

type ImportReviewProps = ImportActionProps & {
  fileName: string
  preview: ImportPreview
  choices: ImportChoices
  onChangeChoices: (choices: ImportChoices) => void
  /** The `mutationId` of each update whose conflicts are resolved with the file's values. */
  replacedIds: Set<string>
  onChangeReplacedIds: (replacedIds: Set<string>) => void
}

export function ImportReview({
  fileName,
  preview,
  choices,
  onChangeChoices,
  replacedIds,
  onChangeReplacedIds,
  ...actionProps
}: ImportReviewProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const emptyReason = findEmptyReason(preview)
  const [tab, setTab] = useState<ReviewTab>(emptyReason ? INITIAL_TABS[emptyReason] : "readings")
  const [footerHeight, setFooterHeight] = useState(0)
  const { readings, updates, skippedRows } = preview
  const itemsByTab = { readings: [...updates, ...readings], columns: [], skippedRows }
  const conflictIds = updates.flatMap(update => (update.hasConflict ? update.mutationId : []))
  const pickFileButton = (
    <IconButton
      icon={FolderOpen}
      label={t("importing.pickAnotherFile")}
      onPress={actionProps.onPickFile}
      className="-mr-3"
    />
  )

  function isApplied({ mutationId, changes }: ReadingUpdate) {
    return replacedIds.has(mutationId) || changes.some(change => !change.isConflict)
  }

  function renderRow(item: ReviewItem) {
    if ("reason" in item) return <SkippedRowItem row={item} />
    const dateLabel = formatDate(getRecordedTime(item), "shortDayMonthYear")
    if (!("changes" in item)) return <ParsedReadingRow reading={item} dateLabel={dateLabel} />
    return (
      <ReadingUpdateRow
        update={item}
        dateLabel={dateLabel}
        isReplaced={replacedIds.has(item.mutationId)}
        onChange={() => onChangeReplacedIds(new Set(xor([...replacedIds], [item.mutationId])))}
      />
    )
  }

  return (
    <Screen
      header={<ImportHeader actions={!emptyReason && pickFileButton} />}
      isPadded={false}
      footerHeight={footerHeight}
    >
      <FlashList<ReviewItem>
        data={itemsByTab[tab]}
        CellRendererComponent={FlashListCell}
        renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
        keyExtractor={item => String(item.rowNumber)}
        getItemType={item => ("changes" in item ? "update" : tab)}
        ListHeaderComponent={
          <ImportOverview fileName={fileName} preview={preview} tab={tab} onChangeTab={setTab}>
            {tab === "readings" && conflictIds.length > 0 && (
              <Notice body={t("importing.updates.conflictBody")} />
            )}
            {tab === "readings" && conflictIds.length > 1 && (
              <CheckboxRow
                label={t("importing.updates.replaceAll")}
                isChecked={conflictIds.every(id => replacedIds.has(id))}
                onChange={isChecked => onChangeReplacedIds(new Set(isChecked ? conflictIds : []))}
              />
            )}
            {tab === "skippedRows" && preview.deletedCount > 0 && (
              <CheckboxRow
                label={t("importing.includeDeleted")}
                isChecked={choices.includesDeleted ?? false}
                onChange={includesDeleted => onChangeChoices({ ...choices, includesDeleted })}
              />
            )}
            {tab === "columns" && (
              <ImportSettings preview={preview} choices={choices} onChange={onChangeChoices} />
            )}
          </ImportOverview>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      />
      <ImportReviewFooter
        newCount={readings.length}
        updateCount={updates.filter(isApplied).length}
        onHeightChange={setFooterHeight}
        {...actionProps}
      />
    </Screen>
  )
}
