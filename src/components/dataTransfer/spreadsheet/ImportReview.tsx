import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import FolderOpen from "lucide-react-native/icons/folder-open"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FlashListCell } from "@/components/ui/FlashListCell"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import type { ParsedReading, SkippedRow } from "@/lib/dataTransfer/spreadsheet/format/types"
import {
  findEmptyReason,
  type ImportChoices,
  type ImportPreview,
} from "@/lib/dataTransfer/spreadsheet/preview"
import { SCREEN_PADDING } from "@/lib/theme/layout"
import { getRecordedTime } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { ImportHeader } from "./ImportHeader"
import { ImportOverview, type ReviewTab } from "./ImportOverview"
import { ImportReviewFooter, type ImportActionProps } from "./ImportReviewFooter"
import { ImportSettings } from "./ImportSettings"
import { ParsedReadingRow } from "./ParsedReadingRow"
import { SkippedRowItem } from "./SkippedRowItem"

/** With nothing to import, the review opens where the cause is. */
const INITIAL_TABS = {
  no_date_column: "columns",
  no_card_column: "columns",
  only_duplicates: "skippedRows",
  only_skipped_rows: "skippedRows",
} as const

type ImportReviewProps = ImportActionProps & {
  fileName: string
  preview: ImportPreview
  choices: ImportChoices
  onChangeChoices: (choices: ImportChoices) => void
}

export function ImportReview({
  fileName,
  preview,
  choices,
  onChangeChoices,
  ...actionProps
}: ImportReviewProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const emptyReason = findEmptyReason(preview)
  const [tab, setTab] = useState<ReviewTab>(emptyReason ? INITIAL_TABS[emptyReason] : "readings")
  const [footerHeight, setFooterHeight] = useState(0)
  const pickFileButton = (
    <IconButton
      icon={FolderOpen}
      label={t("importing.pickAnotherFile")}
      onPress={actionProps.onPickFile}
      className="-mr-3"
    />
  )

  function renderItem({ item }: ListRenderItemInfo<ParsedReading | SkippedRow>) {
    return (
      <View className="pb-2">
        {"reason" in item ? (
          <SkippedRowItem row={item} />
        ) : (
          <ParsedReadingRow
            reading={item}
            dateLabel={formatDate(getRecordedTime(item), "shortDayMonthYear")}
          />
        )}
      </View>
    )
  }

  return (
    <Screen
      header={<ImportHeader actions={!emptyReason && pickFileButton} />}
      isPadded={false}
      footerHeight={footerHeight}
    >
      <FlashList<ParsedReading | SkippedRow>
        data={tab === "columns" ? [] : preview[tab]}
        CellRendererComponent={FlashListCell}
        renderItem={renderItem}
        keyExtractor={item => String(item.rowNumber)}
        getItemType={() => tab}
        ListHeaderComponent={
          <ImportOverview fileName={fileName} preview={preview} tab={tab} onChangeTab={setTab}>
            {tab === "columns" && (
              <ImportSettings preview={preview} choices={choices} onChange={onChangeChoices} />
            )}
          </ImportOverview>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      />
      <ImportReviewFooter
        readingCount={preview.readings.length}
        onHeightChange={setFooterHeight}
        {...actionProps}
      />
    </Screen>
  )
}
