import { View } from "react-native"

import { useReadingCaptionFormatter } from "@/lib/readings/useReadingCaptionFormatter"
import type { Reading } from "@/lib/records/types"

import { ReadingRow } from "./ReadingRow"

type ReadingListProps = { readings: Reading[] }

/** Renders every row. For an unbounded list, use PagedReadingList. */
export function ReadingList({ readings }: ReadingListProps) {
  const formatCaption = useReadingCaptionFormatter()

  return (
    <View className="gap-2">
      {readings.map(reading => (
        <ReadingRow key={reading.id} reading={reading} caption={formatCaption(reading.content)} />
      ))}
    </View>
  )
}
