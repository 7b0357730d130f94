import { Screen } from "@/components/ui/Screen"

export function ReadingDetailScreen() {
  return <Screen />
}
