import { View } from "react-native"

import type { MoonEvent } from "@/lib/moon/moonPhase"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

// Dark for a new moon and bright for a full moon, in both themes.
const EVENT_CLASSES = { new: "bg-hero-edge", full: "bg-gold dark:border-gold" }

type MoonMarkerProps = {
  event: MoonEvent
  className?: string
}

export function MoonMarker({ event, className }: MoonMarkerProps) {
  return (
    <View
      className={mergeClassNames(
        "size-[9px] rounded-full border border-foreground-muted",
        EVENT_CLASSES[event],
        className,
      )}
    />
  )
}
