import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import { useProfile } from "@/lib/profile/store"
import { useUpdateSettings } from "@/lib/settings/store"

import { StepIndicator } from "./StepIndicator"
import { ONBOARDING_STEPS, type OnboardingStep } from "./steps"

type StepLayoutProps = {
  step: OnboardingStep
  onContinue: () => void
  onSkip: () => void
  children: ReactNode
  /** Shown above the title. */
  illustration?: ReactNode
  continueLabel?: string
  /** Shown above the main button, where it cannot scroll out of view. */
  footerNote?: ReactNode
  isBodyHidden?: boolean
}

export function StepLayout({
  step,
  onContinue,
  onSkip,
  children,
  illustration,
  continueLabel,
  footerNote,
  isBodyHidden = false,
}: StepLayoutProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { penName } = useProfile()
  const stepIndex = ONBOARDING_STEPS.indexOf(step)
  const isFocused = useIsFocused()
  const { mutate: updateSettings } = useUpdateSettings()

  useEffect(() => {
    if (isFocused) updateSettings({ onboardingStepIndex: stepIndex })
  }, [isFocused, stepIndex, updateSettings])

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          onBack={stepIndex > 0 ? navigation.goBack : undefined}
          actions={
            <Button variant="ghost" label={t("common.skip")} onPress={onSkip} className="-mr-2" />
          }
        >
          <StepIndicator stepIndex={stepIndex} />
        </ScreenHeader>
      }
      footer={
        <>
          {footerNote}
          <Button label={continueLabel ?? t("common.continue")} onPress={onContinue} />
        </>
      }
    >
      {illustration}
      <View className="gap-1.5">
        <Text variant="display" isHeading>
          {t(`onboarding.${step}.title`, { penName })}
        </Text>
        {!isBodyHidden && <Text tone="muted">{t(`onboarding.${step}.body`)}</Text>}
      </View>
      {children}
    </ScrollScreen>
  )
}
