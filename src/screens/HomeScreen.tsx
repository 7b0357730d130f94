import { Screen } from "@/components/ui/Screen"

export function HomeScreen() {
  return <Screen />
}
