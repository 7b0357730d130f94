import dayjs from "dayjs"
import { range } from "es-toolkit/math/range"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { addMonths } from "@/lib/journal/calendar/monthGrid"
import { useReadingCountsByMonth } from "@/lib/journal/calendar/queries"
import { ChevronLeft, ChevronRight } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

const MONTHS_PER_YEAR = 12

type MonthPickerProps = {
  /** "YYYY-MM". */
  value: string
  onChange: (month: string) => void
}

export function MonthPicker({ value, onChange }: MonthPickerProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const [year, setYear] = useState(dayjs(value).year())
  const readingCounts = useReadingCountsByMonth(year)

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previous.year")}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("calendar.next.year")}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" className="-m-1 flex-row flex-wrap">
        {range(MONTHS_PER_YEAR).map(index => {
          const month = addMonths(`${year}-01`, index)
          const count = readingCounts[month] ?? 0
          const countLabel = t("common.counts.readingCount", { count })
          return (
            <View key={index} className="w-1/3 p-1">
              <Surface
                aria-label={`${formatDate(month, "monthYear")}, ${countLabel}`}
                isSelected={month === value}
                onPress={() => onChange(month)}
                className="min-h-15 grow items-center justify-center rounded-control p-1"
              >
                <Text variant="subheading">{capitalizeText(formatDate(month, "shortMonth"))}</Text>
                {count > 0 && (
                  <Text
                    variant="caption"
                    tone="accent"
                    maxFontSizeMultiplier={1.4}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                  >
                    {countLabel}
                  </Text>
                )}
              </Surface>
            </View>
          )
        })}
      </View>
    </>
  )
}
