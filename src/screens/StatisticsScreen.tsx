import { Screen } from "@/components/ui/Screen"

export function StatisticsScreen() {
  return <Screen />
}
