import type { LucideIcon } from "lucide-react-native"

/** A button that the receiving component styles and positions. */
export type Action = {
  label: string
  onPress: () => void
  icon?: LucideIcon
}
