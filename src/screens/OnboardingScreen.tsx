import { Screen } from "@/components/ui/Screen"

export function OnboardingScreen() {
  return <Screen />
}
