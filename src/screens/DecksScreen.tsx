import { Screen } from "@/components/ui/Screen"

export function DecksScreen() {
  return <Screen />
}
