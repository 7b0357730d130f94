import { useState } from "react"

import { ArchetypePicker } from "@/components/profile/ArchetypePicker"
import { useSaveProfile } from "@/components/profile/useSaveProfile"
import { DEFAULT_PREFERENCES } from "@/lib/profile/defaults"
import { useProfile } from "@/lib/profile/store"
import type { Archetype } from "@/lib/records/schemas/profile"

import { StepLayout } from "./StepLayout"
import type { StepProps } from "./steps"

export function ArchetypeStep({ navigation }: StepProps) {
  const profile = useProfile()
  const saveProfile = useSaveProfile()
  const [selectedArchetype, setSelectedArchetype] = useState(profile.archetype)

  function completeStep(archetype: Archetype) {
    saveProfile({ archetype }, () => navigation.navigate("Pace"))
  }

  return (
    <StepLayout
      step="Archetype"
      onContinue={() => completeStep(selectedArchetype)}
      onSkip={() => completeStep(DEFAULT_PREFERENCES.archetype)}
    >
      <ArchetypePicker value={selectedArchetype} onChange={setSelectedArchetype} />
    </StepLayout>
  )
}
