import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { PagedReadingList } from "@/components/readings/PagedReadingList"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useFilteredReadings } from "@/lib/readings/queries"
import { formatIsoDate } from "@/lib/time/localTime"
import { useNow } from "@/lib/time/useNow"

import { DayHeading } from "./DayHeading"
import { EmptyDay } from "./EmptyDay"
import { MonthPanel } from "./MonthPanel"

export function ReadingCalendar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = formatIsoDate(useNow())
  // While null, the selection follows the current date past midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null)
  const selectedDate = pickedDate ?? currentDate
  const isFuture = selectedDate > currentDate
  const readingsQuery = useFilteredReadings({ localDate: selectedDate })

  function openEditor() {
    navigation.navigate("ReadingEditor", { localDate: selectedDate })
  }

  const actions = (
    <>
      {selectedDate !== currentDate && (
        <Chip label={t("dates.today")} onPress={() => setPickedDate(null)} />
      )}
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
              onSelectDate={setPickedDate}
            />
            <DayHeading date={selectedDate} />
          </>
        }
        emptyState={<EmptyDay isFuture={isFuture} onCreateReading={openEditor} />}
      />
    </Screen>
  )
}
