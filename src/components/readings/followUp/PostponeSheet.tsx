import dayjs from "dayjs"
import { useTranslation } from "react-i18next"

import { OptionSheet } from "@/components/ui/OptionSheet"
import { showToast } from "@/components/ui/showToast"
import { useIsPremium } from "@/lib/billing/store"
import { useUpdateFollowUpDate } from "@/lib/readings/followUp/queries"
import type { Reading } from "@/lib/records/types"
import { getFreeWindowEnd } from "@/lib/records/visibility"
import { formatIsoDate } from "@/lib/time/localTime"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

const DELAYS = [
  { labelKey: "followUp.postpone.tomorrow", dayCount: 1 },
  { labelKey: "editor.followUp.inOneWeek", dayCount: 7 },
  { labelKey: "editor.followUp.inFourWeeks", dayCount: 28 },
] as const

type PostponeSheetProps = { reading: Reading; isOpen: boolean; onClose: () => void }

export function PostponeSheet({ reading, ...sheetProps }: PostponeSheetProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { mutate } = useUpdateFollowUpDate()
  const isPremium = useIsPremium()
  const today = dayjs(useCurrentDate())
  const freeWindowEnd = getFreeWindowEnd(new Date(reading.content.occurredAt))

  const options = DELAYS.map(({ labelKey, dayCount }) => {
    const day = today.add(dayCount, "day")
    const isDormantByThen = !isPremium && day.isAfter(freeWindowEnd)
    return {
      value: formatIsoDate(day),
      label: t(labelKey),
      description: joinLabels([
        formatDate(day, "weekdayDayMonth"),
        isDormantByThen && t("followUp.postpone.dormant"),
      ]),
    }
  })

  function selectDate(followUpDate: string | null) {
    mutate(
      { readingId: reading.id, followUpDate },
      { onError: () => showToast(t("common.actionFailed"), "error") },
    )
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t("editor.followUp.title")}
      options={[...options, { value: null, label: t("editor.followUp.remove") }]}
      value={undefined}
      onChange={selectDate}
    />
  )
}
