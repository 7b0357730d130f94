import { Screen } from "@/components/ui/Screen"

export function SignInScreen() {
  return <Screen />
}
