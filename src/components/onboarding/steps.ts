import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export const ONBOARDING_STEPS = ["PenName", "Archetype", "Pace", "ReminderTime"] as const

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]
export type OnboardingParamList = Record<OnboardingStep | "ExistingJournal" | "SignIn", undefined>
export type StepProps = NativeStackScreenProps<OnboardingParamList>
