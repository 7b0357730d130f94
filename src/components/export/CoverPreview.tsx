import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { MoonIcon } from "@/components/moon/MoonIcon"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { ORNAMENT_PHASES } from "@/lib/moon/phasePaths"
import { useProfile } from "@/lib/profile/store"

/** A decorative miniature of the PDF's cover. */
export function CoverPreview() {
  const { penName } = useProfile()

  return (
    <HeroPanel aria-hidden className="h-47 w-33 rounded-lg border border-border p-1.5">
      <View className="flex-1 items-center justify-between border border-gold/70 px-1.5 py-3.5">
        <View className="flex-row gap-1">
          {ORNAMENT_PHASES.map(phase => (
            <MoonIcon key={phase} phase={phase} size={8} />
          ))}
        </View>
        <Text
          variant="heading"
          tone="onHero"
          numberOfLines={2}
          allowFontScaling={false}
          className="max-w-full text-center"
        >
          {penName}
        </Text>
        <DecorativeCardFan cardWidth={36} />
      </View>
    </HeroPanel>
  )
}
