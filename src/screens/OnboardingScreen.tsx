import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { ArchetypeStep } from "@/components/onboarding/ArchetypeStep"
import { ExistingJournalStep } from "@/components/onboarding/ExistingJournalStep"
import { PaceStep } from "@/components/onboarding/PaceStep"
import { PenNameStep } from "@/components/onboarding/PenNameStep"
import { ReminderTimeStep } from "@/components/onboarding/ReminderTimeStep"
import type { OnboardingParamList } from "@/components/onboarding/steps"

import { SignInScreen } from "./SignInScreen"

// A stack, so that Android Back and the iOS swipe return to the previous step.
const Stack = createNativeStackNavigator<OnboardingParamList>()

export function OnboardingScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PenName" component={PenNameStep} />
      <Stack.Screen name="Archetype" component={ArchetypeStep} />
      <Stack.Screen name="Pace" component={PaceStep} />
      <Stack.Screen name="ReminderTime" component={ReminderTimeStep} />
      <Stack.Screen name="ExistingJournal" component={ExistingJournalStep} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  )
}
