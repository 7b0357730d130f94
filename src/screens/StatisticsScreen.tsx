import { useScrollToTop } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { StatisticsBrowser } from "@/components/statistics/StatisticsBrowser"
import { LazyScrollScreen, type LazyScrollRef } from "@/components/ui/LazyScrollScreen"
import { TabHeader } from "@/components/ui/TabHeader"

export function StatisticsScreen() {
  const { t } = useTranslation()
  const scrollRef = useRef<LazyScrollRef>(null)
  useScrollToTop(scrollRef)

  return (
    <LazyScrollScreen
      scrollRef={scrollRef}
      header={<TabHeader title={t("tabs.Statistics")} />}
      className="pt-0"
    >
      <StatisticsBrowser />
    </LazyScrollScreen>
  )
}
