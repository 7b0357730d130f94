import { useState } from "react"

import { ArchetypePicker } from "@/components/profile/ArchetypePicker"
import { useSaveProfile, useSkipChoice } from "@/components/profile/useSaveProfile"
import { useProfile } from "@/lib/profile/store"

import { StepLayout } from "./StepLayout"
import type { StepProps } from "./steps"

export function ArchetypeStep({ navigation }: StepProps) {
  const profile = useProfile()
  const saveProfile = useSaveProfile()
  const [selectedArchetype, setSelectedArchetype] = useState(profile.archetype)
  const skipStep = useSkipChoice("archetype", openNextStep)

  function openNextStep() {
    navigation.navigate("Pace")
  }

  return (
    <StepLayout
      step="Archetype"
      onContinue={() => saveProfile({ archetype: selectedArchetype }, openNextStep)}
      onSkip={skipStep}
    >
      <ArchetypePicker value={selectedArchetype} onChange={setSelectedArchetype} />
    </StepLayout>
  )
}
