import { Screen } from "@/components/ui/Screen"

export function CardHistoryScreen() {
  return <Screen />
}
