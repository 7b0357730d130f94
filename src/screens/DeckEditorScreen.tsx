import { Screen } from "@/components/ui/Screen"

export function DeckEditorScreen() {
  return <Screen />
}
