import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { AdvancedFilters } from "@/lib/journal/filters"
import { CalendarDays, X } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

const DATE_BOUNDS = ["startDate", "endDate"] as const
export type DateBound = (typeof DATE_BOUNDS)[number]

type DateRangeFilterProps = {
  value: Pick<AdvancedFilters, DateBound>
  onEditBound: (bound: DateBound) => void
  onClear: () => void
}

export function DateRangeFilter({ value, onEditBound, onClear }: DateRangeFilterProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()

  return (
    <View role="group" aria-label={t("journal.filters.dates")} className="gap-1">
      <Text variant="caption" tone="muted" isHeading>
        {t("journal.filters.dates")}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {DATE_BOUNDS.map(bound => {
          const date = value[bound]
          const label = t(`journal.filters.${bound}`)
          return (
            <Chip
              key={bound}
              icon={date ? undefined : CalendarDays}
              label={date ? `${label} ${formatDate(date, "shortDayMonthYear")}` : label}
              isSelected={Boolean(date)}
              onPress={() => onEditBound(bound)}
            />
          )
        })}
        {Boolean(value.startDate || value.endDate) && (
          <IconButton
            icon={X}
            tone="muted"
            label={t("journal.filters.clearDates")}
            onPress={onClear}
            className="-mx-2"
          />
        )}
      </View>
    </View>
  )
}
