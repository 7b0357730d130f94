import { useScrollToTop } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

import { StatisticsBrowser } from "@/components/statistics/StatisticsBrowser"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { TabHeader } from "@/components/ui/TabHeader"

export function StatisticsScreen() {
  const { t } = useTranslation()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollRef)

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<TabHeader title={t("tabs.Statistics")} />}
      className="pt-0"
    >
      <StatisticsBrowser />
    </ScrollScreen>
  )
}
