import { View } from "react-native"

import { LazyContent } from "@/components/ui/LazyScrollScreen"
import { useReadingCaptionFormatter } from "@/lib/readings/useReadingCaptionFormatter"
import type { Reading } from "@/lib/records/types"

import { ReadingRow } from "./ReadingRow"

const EAGER_ROW_COUNT = 2

type ReadingListProps = {
  readings: Reading[]
  /** Each row shows its time instead of its date. */
  isSingleDay?: boolean
}

/** Keeps every row mounted. For a long list, use PagedReadingList. */
export function ReadingList({ readings, isSingleDay }: ReadingListProps) {
  const formatCaption = useReadingCaptionFormatter(isSingleDay)
  const rows = readings.map(reading => (
    <ReadingRow key={reading.id} reading={reading} caption={formatCaption(reading.content)} />
  ))

  return (
    <View className="gap-2">
      {rows.slice(0, EAGER_ROW_COUNT)}
      {rows.length > EAGER_ROW_COUNT && <LazyContent>{rows.slice(EAGER_ROW_COUNT)}</LazyContent>}
    </View>
  )
}
