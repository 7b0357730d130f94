import { Screen } from "@/components/ui/Screen"

export function SettingsScreen() {
  return <Screen />
}
