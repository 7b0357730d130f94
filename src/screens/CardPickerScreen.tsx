import { Screen } from "@/components/ui/Screen"

export function CardPickerScreen() {
  return <Screen />
}
