import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"

type PeriodStepperProps = {
  unit: "month" | "year"
  onStep: (step: -1 | 1) => void
  children: ReactNode
}

export function PeriodStepper({ unit, onStep, children }: PeriodStepperProps) {
  const { t } = useTranslation()

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t(`calendar.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  )
}
