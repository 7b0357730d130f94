import { Screen } from "@/components/ui/Screen"

export function JournalScreen() {
  return <Screen />
}
