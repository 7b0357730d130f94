import { range } from "es-toolkit/math/range"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { MoonIcon } from "@/components/time/MoonIcon"
import { Text } from "@/components/ui/Text"
import type { DaySummary } from "@/lib/journal/calendar/types"
import { resolveCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { findMoonEvent } from "@/lib/time/moonPhase"

const MAX_DOT_COUNT = 3

const PERIOD_TONES = { past: "default", today: "accent", future: "muted" } as const

type DayCellProps = {
  date: string
  dateLabel: string
  currentDate: string
  summary?: DaySummary
  /** In points. */
  faceWidth: number
  isSelected: boolean
  onSelect?: (date: string) => void
}

export function DayCell({
  date,
  dateLabel,
  currentDate,
  summary,
  faceWidth,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation()
  const collection = useCollection()
  const { readingCount = 0, firstCard } = summary ?? {}
  const moonEvent = findMoonEvent(date)
  const period = classifyDate(date, currentDate)
  const labels = [
    period === "today" && t("dates.today"),
    dateLabel,
    readingCount > 0 && t("common.counts.readingCount", { count: readingCount }),
    moonEvent && t(`moon.${moonEvent}`),
  ]

  const dayNumber = (
    <Text
      variant="caption"
      tone={PERIOD_TONES[period]}
      maxFontSizeMultiplier={1.5}
      className={period === "today" ? "font-body-semibold underline" : undefined}
    >
      {Number(date.slice(-2))}
    </Text>
  )

  return (
    <Pressable
      role="radio"
      aria-label={labels.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={() => onSelect?.(date)}
      className={mergeClassNames(
        "min-h-11 w-1/7 items-center rounded-[12px] border pt-0.5 pb-[3px] active:opacity-60",
        isSelected ? "border-accent bg-surface-muted" : "border-transparent",
      )}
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
      {readingCount > 0 && (
        <View testID="reading-dot" className="flex-row gap-0.5 pt-[3px]">
          {range(Math.min(readingCount, MAX_DOT_COUNT)).map(index => (
            <View key={index} className="size-1 rounded-full bg-accent" />
          ))}
        </View>
      )}
    </Pressable>
  )
}

function classifyDate(date: string, currentDate: string): keyof typeof PERIOD_TONES {
  if (date === currentDate) return "today"
  return date < currentDate ? "past" : "future"
}
