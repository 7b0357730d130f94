import { Screen } from "@/components/ui/Screen"

export function DataTransferScreen() {
  return <Screen />
}
