import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useDateSelection } from "@/lib/calendar/useDateSelection"
import { useFilteredReadings } from "@/lib/readings/queries"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { DayHeading } from "./DayHeading"
import { EmptyDay } from "./EmptyDay"
import { MonthPanel } from "./MonthPanel"

export function ReadingCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const { selectedDate, selectDate, selectMonth, resetSelection } = useDateSelection(currentDate)
  const isFuture = selectedDate > currentDate
  const readingsQuery = useFilteredReadings({ localDate: selectedDate })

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
    <Screen isPadded={false} header={<TabHeader title={t("tabs.Calendar")} actions={actions} />}>
      <PagedReadingList
        query={readingsQuery}
        header={
          <>
            <MonthPanel
              selectedDate={selectedDate}
              currentDate={currentDate}
              onSelectDate={selectDate}
              onSelectMonth={selectMonth}
            />
            <DayHeading date={selectedDate} />
          </>
        }
        emptyState={<EmptyDay isFuture={isFuture} onCreateReading={openEditor} />}
      />
    </Screen>
  )
}
