import dayjs from "dayjs"
import { BlurTargetView, BlurView } from "expo-blur"
import Lock from "lucide-react-native/icons/lock"
import { useRef, type ComponentRef } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"
import { useUniwind } from "uniwind"

import { Medallion } from "@/components/ui/Medallion"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { formatIsoDate } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { useNow } from "@/lib/time/useNow"

import { MonthGrid } from "./MonthGrid"

// The user's own dots would reveal dormant readings.
const SAMPLE_DAYS = new Set([1, 3, 4, 6, 8, 11, 12, 15, 17, 18, 20, 23, 25, 26, 28])
/** Of the screen's height, so that a short screen still shows the text below the preview. */
const MAX_HEIGHT_FRACTION = 0.38

export function CalendarPreview() {
  const { theme } = useUniwind()
  const { height } = useSafeAreaFrame()
  const { formatDate } = useDateFormatter()
  const currentDate = formatIsoDate(useNow())
  const blurTarget = useRef<ComponentRef<typeof View>>(null)

  return (
    <Surface
      aria-hidden
      className="overflow-hidden p-0"
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
    >
      <BlurTargetView ref={blurTarget}>
        <View className="gap-2 bg-surface px-1 py-4">
          <Text variant="heading" className="text-center">
            {formatDate(currentDate, "monthYear")}
          </Text>
          <MonthGrid
            selectedDate={currentDate}
            currentDate={currentDate}
            getReadingCount={date => (SAMPLE_DAYS.has(dayjs(date).date()) ? 1 : 0)}
          />
        </View>
      </BlurTargetView>
      {/* Android blurs only with both `blurMethod` and `blurTarget`. */}
      <BlurView
        blurMethod="dimezisBlurView"
        blurTarget={blurTarget}
        intensity={14}
        tint={theme === "dark" ? "dark" : "light"}
        style={StyleSheet.absoluteFill}
      >
        <View className="flex-1 items-center justify-center">
          <Medallion icon={Lock} hue="violet" size={64} />
        </View>
      </BlurView>
    </Surface>
  )
}
