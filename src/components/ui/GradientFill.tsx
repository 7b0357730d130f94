import { View } from "react-native"

import { useHueGradient } from "@/lib/theme/colorTokens"
import type { Hue } from "@/lib/theme/tokens"

type GradientFillProps = {
  hue: Hue | "hero"
}

/** Fills its parent with the hue's radial gradient. A rounded parent needs `overflow-hidden`. */
export function GradientFill({ hue }: GradientFillProps) {
  const backgroundImage = useHueGradient(hue, "ellipse 100% 100% at 50% 10%")
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ backgroundImage }}
    />
  )
}
