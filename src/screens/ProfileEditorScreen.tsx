import { Screen } from "@/components/ui/Screen"

export function ProfileEditorScreen() {
  return <Screen />
}
