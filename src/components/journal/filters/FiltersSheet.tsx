import dayjs from "dayjs"
import type { TFunction } from "i18next"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Sheet } from "@/components/ui/Sheet"
import { countActiveFilters, OWN_READINGS, type AdvancedFilters } from "@/lib/journal/filters"
import { useUsedLabels } from "@/lib/readings/queries"
import { READING_TYPES } from "@/lib/records/schemas/reading"
import { useServices } from "@/lib/services"
import { formatIsoDate } from "@/lib/time/localTime"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { DateRangeFilter, type DateBound } from "./DateRangeFilter"
import { FilterSection, type FilterOption } from "./FilterSection"
import { MoonPhaseFilter } from "./MoonPhaseFilter"

export type FiltersSheetProps = {
  value: AdvancedFilters
  onChange: (value: AdvancedFilters) => void
  /** Null while nothing is filtered. */
  matchCount: number | null
  onClose: () => void
}

/** Each change applies at once. */
export function FiltersSheet({ value, onChange, matchCount, onClose }: FiltersSheetProps) {
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()
  const currentDate = useCurrentDate()
  const { data: labels, isPending } = useUsedLabels()
  const [editedBound, setEditedBound] = useState<DateBound | null>(null)
  const { tags = [], querents = [], spreadNames = [] } = labels ?? {}

  function setBound(bound: DateBound, date: Date) {
    const filters: AdvancedFilters = { ...value, [bound]: formatIsoDate(date) }
    const { startDate, endDate } = filters
    const isInverted = startDate && endDate && startDate > endDate
    onChange(isInverted ? { ...filters, startDate: endDate, endDate: startDate } : filters)
    setEditedBound(null)
  }

  if (editedBound) {
    return (
      <DateTimePicker
        mode="date"
        title={t(`journal.filters.${editedBound}`)}
        value={dayjs(value[editedBound] ?? currentDate).toDate()}
        onConfirm={date => setBound(editedBound, date)}
        onCancel={() => setEditedBound(null)}
      />
    )
  }

  const typeOptions: FilterOption[] = [
    ...READING_TYPES.map(type => ({
      label: t(`reading.types.${type}`),
      filters: { type, spreadName: null },
    })),
    ...spreadNames.map(spreadName => ({ label: spreadName, filters: { type: null, spreadName } })),
  ]
  const tagOptions = tags.map(tag => ({ label: `#${tag}`, filters: { tag } }))
  const querentOptions = [
    { label: t("journal.filters.ownReadings"), filters: { querent: OWN_READINGS } },
    ...querents.map(querent => ({ label: querent, filters: { querent } })),
  ]
  const sectionProps = { value, onChange }

  return (
    <Sheet isOpen={!isPending} title={t("journal.filters.title")} onClose={onClose}>
      <View className="gap-3.5 pb-2">
        <FilterSection title={t("journal.filters.type")} options={typeOptions} {...sectionProps} />
        <FilterSection title={t("reading.tags.title")} options={tagOptions} {...sectionProps} />
        {querents.length > 0 && (
          <FilterSection
            title={t("journal.filters.querent")}
            options={querentOptions}
            {...sectionProps}
          />
        )}
        <MoonPhaseFilter
          value={value.moonPhase ?? null}
          onChange={moonPhase => onChange({ ...value, moonPhase })}
        />
        <DateRangeFilter
          value={value}
          onEditBound={setEditedBound}
          onClear={() => onChange({ ...value, startDate: null, endDate: null })}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Button
          variant="ghost"
          label={t("journal.filters.reset")}
          isDisabled={countActiveFilters(value) === 0}
          onPress={() => onChange({})}
        />
        <Button label={getSubmitLabel(matchCount, t)} onPress={onClose} className="grow" />
      </View>
    </Sheet>
  )
}

function getSubmitLabel(matchCount: number | null, t: TFunction): string {
  if (matchCount === null) return t("common.done")
  if (matchCount === 0) return t("journal.noMatches.title")
  return t("journal.filters.show", { count: matchCount })
}
