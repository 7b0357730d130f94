import { Screen } from "@/components/ui/Screen"

export function CalendarScreen() {
  return <Screen />
}
