import { range } from "es-toolkit/math/range"
import type { TFunction } from "i18next"
import { memo } from "react"
import { StyleSheet, Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { MoonIcon } from "@/components/time/MoonIcon"
import { Text } from "@/components/ui/Text"
import type { DaySummary } from "@/lib/journal/calendar/types"
import { resolveCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { findMoonEvent } from "@/lib/time/moonPhase"

/** Just under a seventh, so that rounding cannot wrap a row after six cells. */
export const CELL_WIDTH_PERCENT = 14.28

const MAX_DOT_COUNT = 3
/** In points, between the centres of two dots. */
const DOT_PITCH = 6

const PERIOD_TONES = { past: "default", today: "accent", future: "muted" } as const

const styles = StyleSheet.create({ cell: { width: `${CELL_WIDTH_PERCENT}%` } })

type Period = keyof typeof PERIOD_TONES

type DayCellProps = {
  date: string
  dateLabel: string
  currentDate: string
  summary?: DaySummary
  /** In points. */
  faceWidth: number
  isSelected: boolean
  onSelect?: (date: string) => void
  /** The grid's, because `useTranslation` adds a dozen hooks and a subscription to each cell. */
  t: TFunction
}

export function DayCell({
  date,
  dateLabel,
  currentDate,
  summary,
  faceWidth,
  isSelected,
  onSelect,
  t,
}: DayCellProps) {
  const collection = useCollection()
  const { readingCount = 0, firstCard } = summary ?? {}
  const dotCount = Math.min(readingCount, MAX_DOT_COUNT)
  const moonEvent = findMoonEvent(date)
  const period = classifyDate(date, currentDate)
  const labels = [
    period === "today" && t("dates.today"),
    dateLabel,
    readingCount > 0 && t("common.counts.readingCount", { count: readingCount }),
    moonEvent && t(`moon.${moonEvent}`),
  ]

  const dayNumber = <DayNumber day={Number(date.slice(-2))} period={period} />

  return (
    <Pressable
      role="radio"
      aria-label={labels.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={() => onSelect?.(date)}
      className={mergeClassNames(
        "min-h-11 items-center rounded-[12px] border pt-0.5 active:opacity-60",
        dotCount > 0 ? "pb-2.5" : "pb-[3px]",
        isSelected ? "border-accent bg-surface-muted" : "border-transparent",
      )}
      style={styles.cell}
    >
      {moonEvent ? (
        <View className="flex-row items-center gap-[3px]">
          {dayNumber}
          <MoonIcon phase={moonEvent} size={10} />
        </View>
      ) : (
        dayNumber
      )}
      {firstCard && (
        <CardFace
          {...resolveCard(collection, firstCard)}
          reversed={firstCard.reversed}
          width={faceWidth}
        />
      )}
      {range(dotCount).map(index => (
        <View
          key={index}
          testID="reading-dot"
          className="absolute bottom-[3px] size-1 rounded-full bg-accent"
          style={{ transform: [{ translateX: (index - (dotCount - 1) / 2) * DOT_PITCH }] }}
        />
      ))}
    </Pressable>
  )
}

const DayNumber = memo(function DayNumber({ day, period }: { day: number; period: Period }) {
  return (
    <Text
      variant="caption"
      tone={PERIOD_TONES[period]}
      maxFontSizeMultiplier={1.5}
      className={period === "today" ? "font-body-semibold underline" : undefined}
    >
      {day}
    </Text>
  )
})

function classifyDate(date: string, currentDate: string): Period {
  if (date === currentDate) return "today"
  return date < currentDate ? "past" : "future"
}
