import { useTranslation } from "react-i18next"

import { PenNameField } from "@/components/profile/PenNameField"
import { useSaveProfile } from "@/components/profile/useSaveProfile"
import { DEFAULT_PREFERENCES } from "@/lib/profile/defaults"
import { useProfileForm } from "@/lib/profile/useProfileForm"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { StepLayout } from "./StepLayout"
import type { StepProps } from "./steps"
import { WelcomePanel } from "./WelcomePanel"

export function PenNameStep({ navigation }: StepProps) {
  const { t } = useTranslation()
  const saveProfile = useSaveProfile()
  const form = useProfileForm({ penName: "", archetype: DEFAULT_PREFERENCES.archetype })

  function completeStep(penName: string) {
    dismissKeyboard()
    saveProfile({ penName }, () => navigation.navigate("Archetype"))
  }

  const submitForm = form.handleSubmit(values => completeStep(values.penName))

  return (
    <StepLayout
      step="PenName"
      illustration={<WelcomePanel />}
      onContinue={submitForm}
      onSkip={() => completeStep(t("profile.defaultPenName"))}
    >
      <PenNameField control={form.control} onSubmit={submitForm} />
    </StepLayout>
  )
}
