import { useNavigation } from "@react-navigation/native"
import dayjs from "dayjs"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { useDormancyDate } from "@/lib/readings/queries"
import { Moon } from "@/lib/theme/icons"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

const NOTICE_DAY_COUNT = 7

type DormantReadingNoticeProps = { occurredAt: string; isDormant: boolean }

/** Appears on a reading that is dormant, or will be within NOTICE_DAY_COUNT days. */
export function DormantReadingNotice({ occurredAt, isDormant }: DormantReadingNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useDateFormatter()
  const currentDate = useCurrentDate()
  const dormancyDate = useDormancyDate(occurredAt)

  if (isDormant) {
    return (
      <Notice
        icon={Moon}
        title={t("reading.dormant.savedTitle")}
        body={t("reading.dormant.body")}
        action={{ label: t("common.unlock"), onPress: () => navigation.navigate("Paywall") }}
      />
    )
  }
  if (!dormancyDate || dayjs(dormancyDate).diff(currentDate, "day") > NOTICE_DAY_COUNT) return null

  const title =
    dormancyDate === currentDate
      ? t("reading.dormant.todayTitle")
      : t("reading.dormant.upcomingTitle", { date: formatDate(dormancyDate, "weekdayDayMonth") })
  return <Notice icon={Moon} title={title} body={t("reading.dormant.upcomingBody")} />
}
