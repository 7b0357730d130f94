import { Screen } from "@/components/ui/Screen"

export function ReadingEditorScreen() {
  return <Screen />
}
