import { useTranslation } from "react-i18next"

import { PenNameField } from "@/components/profile/PenNameField"
import { useSaveProfile, useSkipChoice } from "@/components/profile/useSaveProfile"
import { Button } from "@/components/ui/Button"
import { listChosenFields } from "@/lib/profile/choices"
import { useProfile } from "@/lib/profile/store"
import { useProfileForm } from "@/lib/profile/useProfileForm"
import { useServices } from "@/lib/services"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { StepLayout } from "./StepLayout"
import type { OnboardingParamList, StepProps } from "./steps"
import { WelcomePanel } from "./WelcomePanel"

export function PenNameStep({ navigation }: StepProps) {
  const { t } = useTranslation()
  const { apiUrl } = useServices()
  const saveProfile = useSaveProfile()
  const profile = useProfile()
  const hasPenName = listChosenFields({ content: profile }).includes("penName")
  const form = useProfileForm({
    penName: hasPenName ? profile.penName : "",
    archetype: profile.archetype,
  })

  function openScreen(name: keyof OnboardingParamList) {
    dismissKeyboard()
    navigation.navigate(name)
  }

  const openNextStep = () => openScreen("Archetype")
  const resetPenName = useSkipChoice("penName", openNextStep)

  /** A saved name is reset only if the user has emptied the field. */
  function skipStep() {
    if (form.getValues("penName").trim() === "") resetPenName()
    else openNextStep()
  }

  const submitForm = form.handleSubmit(({ penName }) => saveProfile({ penName }, openNextStep))

  return (
    <StepLayout
      step="PenName"
      illustration={<WelcomePanel />}
      onContinue={submitForm}
      onSkip={skipStep}
    >
      <PenNameField control={form.control} onSubmit={submitForm} />
      <Button
        variant="ghost"
        size="compact"
        className="-mt-2 -mb-4"
        label={t(`onboarding.existingJournal.${apiUrl === null ? "backupLink" : "link"}`)}
        onPress={() => openScreen("ExistingJournal")}
      />
    </StepLayout>
  )
}
