import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { NoReadingsPanel } from "@/components/readings/NoReadingsPanel"
import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useDateSelection } from "@/lib/journal/calendar/useDateSelection"
import { useFilteredReadings } from "@/lib/journal/queries"
import { useContentWidth } from "@/lib/theme/layout"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { CompactDayHeading } from "./CompactDayHeading"
import { DayHeading } from "./DayHeading"
import { MonthPanel } from "./MonthPanel"

/** In points: seven 44 pt cells, and the panel's padding and border. */
const MIN_PANEL_WIDTH = 318

export function ReadingCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const { selectedDate, selectDate, selectMonth, resetSelection } = useDateSelection(currentDate)
  const isFuture = selectedDate > currentDate
  const readingsQuery = useFilteredReadings({ localDate: selectedDate })
  // A phone this narrow is also short, so the title gives its space to the day's readings.
  const isCompact = useContentWidth() < MIN_PANEL_WIDTH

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
    <Screen
      isPadded={false}
      header={!isCompact && <TabHeader title={t("tabs.Calendar")} actions={actions} />}
    >
      <PagedReadingList
        query={readingsQuery}
        header={
          <>
            <MonthPanel
              selectedDate={selectedDate}
              currentDate={currentDate}
              isCompact={isCompact}
              onSelectDate={selectDate}
              onSelectMonth={selectMonth}
            />
            {isCompact ? (
              <CompactDayHeading date={selectedDate} actions={actions} />
            ) : (
              <DayHeading date={selectedDate} />
            )}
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
