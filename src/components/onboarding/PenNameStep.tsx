import { PenNameField } from "@/components/profile/PenNameField"
import { useSaveProfile, useSkipChoice } from "@/components/profile/useSaveProfile"
import { DEFAULT_PREFERENCES } from "@/lib/profile/defaults"
import { useProfileForm } from "@/lib/profile/useProfileForm"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { StepLayout } from "./StepLayout"
import type { StepProps } from "./steps"
import { WelcomePanel } from "./WelcomePanel"

export function PenNameStep({ navigation }: StepProps) {
  const saveProfile = useSaveProfile()
  const form = useProfileForm({ penName: "", archetype: DEFAULT_PREFERENCES.archetype })
  const skipStep = useSkipChoice("penName", openNextStep)

  function openNextStep() {
    dismissKeyboard()
    navigation.navigate("Archetype")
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
    </StepLayout>
  )
}
