import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"
import type { ImportPreview } from "@/lib/dataTransfer/spreadsheet/preview"

import { DormantImportNotice } from "../DormantImportNotice"
import { ImportSummary } from "./ImportSummary"

const TABS = ["readings", "columns", "skippedRows"] as const

export type ReviewTab = (typeof TABS)[number]

type ImportOverviewProps = {
  fileName: string
  preview: ImportPreview
  tab: ReviewTab
  onChangeTab: (tab: ReviewTab) => void
  children: ReactNode
}

export function ImportOverview({
  fileName,
  preview,
  tab,
  onChangeTab,
  children,
}: ImportOverviewProps) {
  const { t } = useTranslation()
  const options = TABS.map(value => ({ value, label: t(`importing.tabs.${value}`) }))
  const itemCounts = {
    readings: preview.readings.length + preview.updates.length,
    skippedRows: preview.skippedRows.length,
  }
  return (
    <View className="gap-3.5 pt-1 pb-3.5">
      <ImportSummary fileName={fileName} preview={preview} />
      <DormantImportNotice count={preview.dormantCount} stage="preview" />
      <SegmentedControl options={options} value={tab} onChange={onChangeTab} />
      {children}
      {tab !== "columns" && itemCounts[tab] === 0 && (
        <Text tone="muted" className="py-6 text-center">
          {t(`importing.emptyTabs.${tab}`)}
        </Text>
      )}
    </View>
  )
}
