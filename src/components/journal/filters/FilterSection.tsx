import { mapValues } from "es-toolkit/object/mapValues"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import type { AdvancedFilters } from "@/lib/journal/filters"
import { playSelectionHaptic } from "@/lib/theme/haptics"

const COLLAPSED_OPTION_COUNT = 8

/** `filters` has every key that the section controls. */
export type FilterOption = { label: string; filters: AdvancedFilters }

type FilterSectionProps = {
  title: string
  options: FilterOption[]
  value: AdvancedFilters
  onChange: (value: AdvancedFilters) => void
}

/** At most one option is selected. Pressing that option clears it. */
export function FilterSection({ title, options, value, onChange }: FilterSectionProps) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const selectedOption = options.find(option => isEqual({ ...value, ...option.filters }, value))
  const listedOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || option === selectedOption,
  )

  function toggleOption(option: FilterOption) {
    playSelectionHaptic()
    const { filters } = option
    onChange({
      ...value,
      ...(option === selectedOption ? mapValues(filters, () => null) : filters),
    })
  }

  if (options.length === 0) return null

  return (
    <View role="group" aria-label={title} className="gap-1">
      <Text variant="caption" tone="muted" isHeading>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {listedOptions.map((option, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={option.label}
            isSelected={option === selectedOption}
            onPress={() => toggleOption(option)}
          />
        ))}
        {listedOptions.length < options.length && (
          <Button
            variant="ghost"
            size="compact"
            label={t("common.seeAll")}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  )
}
