import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { LazyScrollScreen } from "@/components/ui/LazyScrollScreen"
import { addMonths, getMonthOfDate } from "@/lib/journal/calendar/monthGrid"
import { useDayReadings, useDaySummaries } from "@/lib/journal/calendar/queries"
import { useDateSelection } from "@/lib/journal/calendar/useDateSelection"
import { Plus } from "@/lib/theme/icons"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { DayHeading } from "./DayHeading"
import { DayReadings } from "./DayReadings"
import { MonthGrid } from "./MonthGrid"
import { MonthHeader } from "./MonthHeader"
import { SwipeStepper } from "./SwipeStepper"

export function ReadingCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const { selectedDate, selectDate, selectMonth, resetSelection } = useDateSelection(currentDate)
  const isFuture = selectedDate > currentDate
  const month = getMonthOfDate(selectedDate)
  const { data: summaries = {} } = useDaySummaries(month)
  const { isPending, errorUpdateCount } = useDayReadings(selectedDate)
  // The grid waits for its faces, so that it is laid out once. A retry is also pending.
  const isFirstLoad = isPending && errorUpdateCount === 0

  function openEditor() {
    navigation.navigate("ReadingEditor", { localDate: selectedDate })
  }

  const actions = (
    <>
      {selectedDate !== currentDate && <Chip label={t("dates.today")} onPress={resetSelection} />}
      <IconButton
        icon={Plus}
        variant="filled"
        label={t("calendar.newReading")}
        isDisabled={isFuture}
        onPress={openEditor}
      />
    </>
  )

  return (
    <LazyScrollScreen
      header={<MonthHeader month={month} onChange={selectMonth} />}
      className="gap-0 pt-0"
    >
      {!isFirstLoad && (
        <>
          <SwipeStepper onStep={step => selectMonth(addMonths(month, step))}>
            <MonthGrid
              selectedDate={selectedDate}
              currentDate={currentDate}
              summaries={summaries}
              onSelectDate={selectDate}
            />
          </SwipeStepper>
          <DayHeading date={selectedDate} actions={actions} />
          <DayReadings date={selectedDate} isFuture={isFuture} onCreateReading={openEditor} />
        </>
      )}
    </LazyScrollScreen>
  )
}
