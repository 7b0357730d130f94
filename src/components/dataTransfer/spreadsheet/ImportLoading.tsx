import { useTranslation } from "react-i18next"
import Animated, { FadeIn } from "react-native-reanimated"

import { EmptyState } from "@/components/ui/EmptyState"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { FileSpreadsheet } from "@/lib/theme/icons"

import { ImportHeader } from "./ImportHeader"

/** A small file is parsed before the progress appears. */
const FADE_IN_DELAY_MS = 300

type ImportLoadingProps = { fileName: string; progress: number }

export function ImportLoading({ fileName, progress }: ImportLoadingProps) {
  const { t } = useTranslation()
  return (
    <ScrollScreen header={<ImportHeader />}>
      <Animated.View entering={FadeIn.delay(FADE_IN_DELAY_MS)} style={{ flexGrow: 1 }}>
        <EmptyState icon={FileSpreadsheet} title={t("importing.loading")} body={fileName}>
          <ProgressBar progress={progress} label={t("importing.loading")} />
        </EmptyState>
      </Animated.View>
    </ScrollScreen>
  )
}
