import { Screen } from "@/components/ui/Screen"

export function SpreadsheetImportScreen() {
  return <Screen />
}
