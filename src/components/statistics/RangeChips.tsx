import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { FREE_RANGE, STATISTICS_RANGES, type StatisticsRange } from "@/lib/statistics/ranges"
import { Lock } from "@/lib/theme/icons"

type RangeChipsProps = {
  value: StatisticsRange
  onChange: (range: StatisticsRange) => void
  hasLongRanges: boolean
}

export function RangeChips({ value, onChange, hasLongRanges }: RangeChipsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ChipRow role="radiogroup" aria-label={t("statistics.range")}>
      {STATISTICS_RANGES.map(range => {
        const label = t(`statistics.ranges.${range}`)
        const isLocked = !hasLongRanges && range !== FREE_RANGE
        return (
          <Chip
            key={range}
            role="radio"
            label={label}
            aria-label={isLocked ? t("statistics.lockedRange", { range: label }) : label}
            icon={isLocked ? Lock : undefined}
            isSelected={range === value}
            onPress={() => (isLocked ? navigation.navigate("Paywall") : onChange(range))}
          />
        )
      })}
    </ChipRow>
  )
}
