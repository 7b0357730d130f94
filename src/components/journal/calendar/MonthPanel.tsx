import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Sheet } from "@/components/ui/Sheet"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { addMonths, getMonthOfDate } from "@/lib/journal/calendar/monthGrid"
import { useReadingCountsByDate } from "@/lib/journal/calendar/queries"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

import { MonthGrid } from "./MonthGrid"
import { MonthPicker } from "./MonthPicker"
import { MoonLegend } from "./MoonLegend"
import { PeriodStepper } from "./PeriodStepper"
import { SwipeStepper } from "./SwipeStepper"

type MonthPanelProps = {
  selectedDate: string
  currentDate: string
  /** Extends the panel into the screen's padding, and omits the legend. */
  isCompact: boolean
  onSelectDate: (date: string) => void
  onSelectMonth: (month: string) => void
}

export function MonthPanel({
  selectedDate,
  currentDate,
  isCompact,
  onSelectDate,
  onSelectMonth,
}: MonthPanelProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const month = getMonthOfDate(selectedDate)
  const readingCounts = useReadingCountsByDate(month)

  function selectMonth(nextMonth: string) {
    setIsPickerOpen(false)
    onSelectMonth(nextMonth)
  }

  function stepMonth(step: number) {
    onSelectMonth(addMonths(month, step))
  }

  return (
    <Surface className={isCompact ? "-mx-4 mt-1 px-0 pt-0 pb-1" : "px-1 pt-1.5 pb-3"}>
      <PeriodStepper unit="month" onStep={stepMonth}>
        <Pressable
          role="button"
          accessibilityHint={t("calendar.chooseMonth")}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
        >
          <Text variant="heading" className="shrink text-center">
            {capitalizeText(formatDate(month, "monthYear"))}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={16} />
        </Pressable>
      </PeriodStepper>
      <SwipeStepper onStep={stepMonth}>
        <MonthGrid
          selectedDate={selectedDate}
          currentDate={currentDate}
          getReadingCount={date => readingCounts[date] ?? 0}
          onSelectDate={onSelectDate}
        />
      </SwipeStepper>
      {!isCompact && <MoonLegend />}
      <Sheet
        isOpen={isPickerOpen}
        title={t("calendar.chooseMonth")}
        onClose={() => setIsPickerOpen(false)}
      >
        <MonthPicker value={month} onChange={selectMonth} />
      </Sheet>
    </Surface>
  )
}
