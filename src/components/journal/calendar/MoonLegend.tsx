import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MoonIcon } from "@/components/time/MoonIcon"
import { Text } from "@/components/ui/Text"
import type { MoonEvent } from "@/lib/time/moonPhase"

const MOON_EVENTS: MoonEvent[] = ["new", "full"]

/** Hidden from screen readers, because each day's label names its moon. */
export function MoonLegend() {
  const { t } = useTranslation()

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5 pt-1">
      {MOON_EVENTS.map(event => (
        <View key={event} className="flex-row items-center gap-1.5">
          <MoonIcon phase={event} size={10} />
          <Text variant="caption" tone="muted" className="font-body">
            {t(`moon.${event}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
