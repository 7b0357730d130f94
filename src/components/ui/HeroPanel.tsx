import { View, type ViewProps } from "react-native"

import { useHueGradient } from "@/lib/theme/colorTokens"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { StarField } from "./StarField"

/** Dark in both themes: its content takes the tones "onHero", "onHeroMuted" and "gold". */
export function HeroPanel({ children, className, style, ...viewProps }: ViewProps) {
  const backgroundImage = useHueGradient("hero")

  return (
    <View
      className={mergeClassNames("overflow-hidden rounded-panel bg-hero-edge p-5", className)}
      style={[{ backgroundImage }, style]}
      {...viewProps}
    >
      <StarField />
      {children}
    </View>
  )
}
