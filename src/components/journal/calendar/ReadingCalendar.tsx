import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { NoReadingsPanel } from "@/components/readings/NoReadingsPanel"
import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { addMonths, getMonthOfDate } from "@/lib/journal/calendar/monthGrid"
import { useDaySummaries } from "@/lib/journal/calendar/queries"
import { useDateSelection } from "@/lib/journal/calendar/useDateSelection"
import { useFilteredReadings } from "@/lib/journal/queries"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { DayHeading } from "./DayHeading"
import { MonthGrid } from "./MonthGrid"
import { MonthHeader } from "./MonthHeader"
import { SwipeStepper } from "./SwipeStepper"

export function ReadingCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const { selectedDate, selectDate, selectMonth, resetSelection } = useDateSelection(currentDate)
  const isFuture = selectedDate > currentDate
  const readingsQuery = useFilteredReadings({ localDate: selectedDate })
  const month = getMonthOfDate(selectedDate)
  const summaries = useDaySummaries(month)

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
    <Screen isPadded={false} header={<MonthHeader month={month} onChange={selectMonth} />}>
      <PagedReadingList
        query={readingsQuery}
        isSingleDay
        header={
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
          </>
        }
        emptyState={
          <NoReadingsPanel
            message={t(isFuture ? "calendar.futureDay" : "calendar.emptyDay")}
            onCreateReading={isFuture ? undefined : openEditor}
          />
        }
      />
    </Screen>
  )
}
