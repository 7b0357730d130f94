import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { ONBOARDING_STEPS } from "./steps"

type StepIndicatorProps = { stepIndex: number }

export function StepIndicator({ stepIndex }: StepIndicatorProps) {
  const { t } = useTranslation()
  const stepCount = ONBOARDING_STEPS.length

  return (
    <View
      accessible
      role="img"
      aria-label={t("onboarding.progress", { step: stepIndex + 1, stepCount })}
      className="flex-row gap-1.5"
    >
      {ONBOARDING_STEPS.map((step, index) => (
        <View
          key={step}
          className={mergeClassNames(
            "h-1 w-5.5 rounded-full",
            index <= stepIndex ? "bg-accent" : "bg-border",
          )}
        />
      ))}
    </View>
  )
}
