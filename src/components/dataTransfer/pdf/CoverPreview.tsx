import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { MoonIcon } from "@/components/time/MoonIcon"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { useProfile } from "@/lib/profile/store"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { ORNAMENT_PHASES } from "@/lib/time/moonPaths"

const SIZES = {
  small: {
    panelClassName: "h-47 w-33 p-1.5",
    frameClassName: "py-3.5",
    moonSize: 8,
    textVariant: "heading",
    cardWidth: 36,
  },
  large: {
    panelClassName: "h-77 w-54 p-2.5",
    frameClassName: "py-7",
    moonSize: 13,
    textVariant: "display",
    cardWidth: 60,
  },
} as const

type CoverPreviewProps = { size: keyof typeof SIZES }

/** A decorative miniature of the PDF's cover. */
export function CoverPreview({ size }: CoverPreviewProps) {
  const { penName } = useProfile()
  const { panelClassName, frameClassName, moonSize, textVariant, cardWidth } = SIZES[size]

  return (
    <HeroPanel
      aria-hidden
      className={mergeClassNames("rounded-lg border border-border", panelClassName)}
    >
      <View
        className={mergeClassNames(
          "flex-1 items-center justify-between border border-gold/70 px-1.5",
          frameClassName,
        )}
      >
        <View className="flex-row gap-1">
          {ORNAMENT_PHASES.map(phase => (
            <MoonIcon key={phase} phase={phase} size={moonSize} />
          ))}
        </View>
        <Text
          variant={textVariant}
          tone="onHero"
          numberOfLines={2}
          allowFontScaling={false}
          className="max-w-full text-center"
        >
          {penName}
        </Text>
        <DecorativeCardFan cardWidth={cardWidth} />
      </View>
    </HeroPanel>
  )
}
