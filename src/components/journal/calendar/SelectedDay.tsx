import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { NoReadingsPanel } from "@/components/readings/NoReadingsPanel"
import { ReadingList } from "@/components/readings/ReadingList"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import type { Reading } from "@/lib/records/types"
import { Plus } from "@/lib/theme/icons"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

import { DayHeading } from "./DayHeading"

type SelectedDayProps = {
  date: string
  readings: Reading[]
  /** Undefined once every reading of `date` is listed. */
  onShowMore?: () => void
  onSelectToday: () => void
}

export function SelectedDay({ date, readings, onShowMore, onSelectToday }: SelectedDayProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const currentDate = useCurrentDate()
  const isFuture = date > currentDate

  function openEditor() {
    navigation.navigate("ReadingEditor", { localDate: date })
  }

  const actions = (
    <>
      {date !== currentDate && <Chip label={t("dates.today")} onPress={onSelectToday} />}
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
    <>
      <DayHeading date={date} actions={actions} />
      {readings.length > 0 ? (
        <ReadingList readings={readings} isSingleDay />
      ) : (
        <NoReadingsPanel
          message={t(isFuture ? "calendar.futureDay" : "calendar.emptyDay")}
          onCreateReading={isFuture ? undefined : openEditor}
        />
      )}
      {onShowMore && (
        <Button
          variant="ghost"
          label={t("calendar.showMore")}
          onPress={onShowMore}
          className="mt-2"
        />
      )}
    </>
  )
}
