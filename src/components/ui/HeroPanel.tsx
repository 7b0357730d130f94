import { View, type ViewProps } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { GradientFill } from "./GradientFill"
import { StarField } from "./StarField"

/** Dark in both themes: its content takes the tones "onHero", "onHeroMuted" and "gold". */
export function HeroPanel({ children, className, ...viewProps }: ViewProps) {
  return (
    <View
      className={mergeClassNames("overflow-hidden rounded-panel bg-hero-edge p-5", className)}
      {...viewProps}
    >
      <GradientFill hue="hero" />
      <StarField />
      {children}
    </View>
  )
}
