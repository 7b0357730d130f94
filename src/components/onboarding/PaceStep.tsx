import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useSaveProfile, useSkipChoice } from "@/components/profile/useSaveProfile"
import { RadioCard } from "@/components/ui/RadioCard"
import { Text } from "@/components/ui/Text"
import { FREE_READING_LIMIT } from "@/lib/billing/quota"
import { useIsPremium } from "@/lib/billing/store"
import { useProfile } from "@/lib/profile/store"
import { PACES } from "@/lib/records/schemas/profile"
import { useIsShortScreen } from "@/lib/theme/layout"

import { PaceWeekdays } from "./PaceWeekdays"
import { StepLayout } from "./StepLayout"
import type { StepProps } from "./steps"

export function PaceStep({ navigation }: StepProps) {
  const { t } = useTranslation()
  const profile = useProfile()
  const isPremium = useIsPremium()
  const saveProfile = useSaveProfile()
  const [selectedPace, setSelectedPace] = useState(profile.pace)
  // On a short screen, the body and the weekdays would push the default pace out of the viewport.
  const isShortScreen = useIsShortScreen()
  const skipStep = useSkipChoice("pace", openNextStep)

  function openNextStep() {
    navigation.navigate("ReminderTime")
  }

  return (
    <StepLayout
      step="Pace"
      onContinue={() => saveProfile({ pace: selectedPace }, openNextStep)}
      onSkip={skipStep}
      isBodyHidden={isShortScreen}
      footerNote={
        !isPremium && (
          <Text variant="caption" tone="muted" className="text-center font-body">
            {t("billing.freeTierNote", { limit: FREE_READING_LIMIT })}
          </Text>
        )
      }
    >
      <View role="radiogroup" aria-label={t("profile.pace")} className="gap-2.5">
        {PACES.map(pace => (
          <RadioCard
            key={pace}
            label={`${t(`profile.paces.${pace}`)}, ${t(`profile.paceDays.${pace}`)}`}
            isSelected={pace === selectedPace}
            onSelect={() => setSelectedPace(pace)}
          >
            <Text variant="heading" className="pr-6">
              {t(`profile.paces.${pace}`)}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {t(`profile.paceDays.${pace}`)}
            </Text>
            {!isShortScreen && <PaceWeekdays pace={pace} isSelected={pace === selectedPace} />}
          </RadioCard>
        ))}
      </View>
    </StepLayout>
  )
}
