import dayjs from "dayjs"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { MoonIcon } from "@/components/time/MoonIcon"
import { Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { findMoonEvent } from "@/lib/time/moonPhase"

const VARIANTS = {
  selected: { frame: "border-primary bg-primary", tone: "onPrimary", textVariant: "bodyStrong" },
  today: { frame: "border-accent", tone: "accent", textVariant: "bodyStrong" },
  past: { frame: "border-transparent", tone: "default", textVariant: "body" },
  future: { frame: "border-transparent", tone: "muted", textVariant: "body" },
} as const

type DayCellProps = {
  date: string
  dateLabel: string
  currentDate: string
  readingCount: number
  isSelected: boolean
  onSelect?: (date: string) => void
}

export function DayCell({
  date,
  dateLabel,
  currentDate,
  readingCount,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation()
  const moonEvent = findMoonEvent(date)
  const { frame, tone, textVariant } =
    VARIANTS[isSelected ? "selected" : classifyDate(date, currentDate)]
  const labels = [
    date === currentDate && t("dates.today"),
    dateLabel,
    readingCount > 0 && t("common.counts.readingCount", { count: readingCount }),
    moonEvent && t(`moon.${moonEvent}`),
  ]

  return (
    <Pressable
      role="radio"
      aria-label={labels.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={() => onSelect?.(date)}
      className="items-center py-px active:opacity-60"
    >
      <View
        className={mergeClassNames(
          "min-h-11 w-full max-w-11 items-center justify-center rounded-control border pt-1.5 pb-2",
          frame,
        )}
      >
        <Text variant={textVariant} tone={tone} maxFontSizeMultiplier={1.5}>
          {dayjs(date).date()}
        </Text>
        {readingCount > 0 && (
          <View
            testID="reading-dot"
            className={mergeClassNames(
              "absolute bottom-1 size-[5px] rounded-full",
              isSelected ? "bg-on-primary" : "bg-accent",
            )}
          />
        )}
        {moonEvent && (
          <View className="absolute top-0.5 right-0.5">
            <MoonIcon phase={moonEvent} size={10} />
          </View>
        )}
      </View>
    </Pressable>
  )
}

function classifyDate(date: string, currentDate: string): "past" | "today" | "future" {
  if (date === currentDate) return "today"
  return date < currentDate ? "past" : "future"
}
