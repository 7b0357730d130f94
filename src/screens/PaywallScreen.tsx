import { Screen } from "@/components/ui/Screen"

export function PaywallScreen() {
  return <Screen />
}
