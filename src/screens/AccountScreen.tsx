import { Screen } from "@/components/ui/Screen"

export function AccountScreen() {
  return <Screen />
}
