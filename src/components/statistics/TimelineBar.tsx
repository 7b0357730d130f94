import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type TimelineBarProps = { count: number; maxCount: number; hasLabel: boolean }

export function TimelineBar({ count, maxCount, hasLabel }: TimelineBarProps) {
  return (
    <View className="flex-1 items-center justify-end">
      <View
        className={mergeClassNames(
          "min-h-1 w-2/3 max-w-8 items-center rounded-[5px]",
          count > 0 ? "bg-accent" : "bg-border",
        )}
        style={{ height: `${(count / maxCount) * 100}%` }}
      >
        {hasLabel && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="absolute bottom-full w-12 pb-0.5 text-center"
          >
            {count}
          </Text>
        )}
      </View>
    </View>
  )
}
