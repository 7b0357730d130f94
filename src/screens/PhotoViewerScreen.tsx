import { Screen } from "@/components/ui/Screen"

export function PhotoViewerScreen() {
  return <Screen />
}
