import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FollowUpSheet } from "@/components/readings/FollowUpSheet"
import { Chip } from "@/components/ui/Chip"
import { useReadingForm } from "@/lib/editor/context"
import { History } from "@/lib/theme/icons"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

export function FollowUpChip() {
  const { t } = useTranslation()
  const { formatRelativeDate } = useDateFormatter()
  const form = useReadingForm()
  const [followUpDate, time] = useWatch({ control: form.control, name: ["followUpDate", "time"] })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Chip
        icon={History}
        label={
          followUpDate
            ? t("editor.followUp.scheduled", { date: formatRelativeDate(followUpDate) })
            : t("editor.followUp.add")
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FollowUpSheet
          occurredAt={time.occurredAt}
          value={followUpDate}
          onChange={date => form.setValue("followUpDate", date)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
