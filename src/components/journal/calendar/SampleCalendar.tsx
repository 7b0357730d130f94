import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { buildMonthDate, getMonthOfDate } from "@/lib/journal/calendar/monthGrid"
import type { DaySummaries } from "@/lib/journal/calendar/types"
import { NO_DECK } from "@/lib/records/deckIdentity"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

import { MonthGrid } from "./MonthGrid"

// The user's own days would reveal dormant readings.
const SAMPLE_DAYS = [1, 3, 4, 6, 8, 11, 12, 15, 17, 18, 20, 23, 25, 26, 28]
/** Coprime with the deck size, so that adjacent days get distinct cards of different suits. */
const CARD_STRIDE = 17

export function SampleCalendar() {
  const { formatDate } = useDateFormatter()
  const currentDate = useCurrentDate()

  return (
    <View className="p-4">
      <Text variant="heading" className="pb-2 text-center">
        {capitalizeText(formatDate(currentDate, "monthYear"))}
      </Text>
      <MonthGrid
        selectedDate={currentDate}
        currentDate={currentDate}
        summaries={buildSampleSummaries(getMonthOfDate(currentDate))}
      />
    </View>
  )
}

function buildSampleSummaries(month: string): DaySummaries {
  const cards = listCatalogCards("rider_waite")
  return Object.fromEntries(
    SAMPLE_DAYS.map(day => {
      const cardKey = cards[(day * CARD_STRIDE) % cards.length]?.key ?? null
      const firstCard = { ...NO_DECK, name: "", cardKey, isFreeText: false, reversed: false }
      return [buildMonthDate(month, day), { readingCount: 1, firstCard }]
    }),
  )
}
