import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import { useSettingsStore } from "@/lib/settings/store"

export const ONBOARDING_STEPS = ["PenName", "Archetype", "Pace", "ReminderTime"] as const

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]
export type OnboardingParamList = Record<OnboardingStep | "ExistingJournal" | "SignIn", undefined>
export type StepProps = NativeStackScreenProps<OnboardingParamList>

/** Includes the earlier steps, so that Back returns to them. */
export function listResumedRoutes(): { name: OnboardingStep }[] {
  const { onboardingStepIndex } = useSettingsStore.getState()
  return ONBOARDING_STEPS.slice(0, onboardingStepIndex + 1).map(name => ({ name }))
}
