import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

const CORNER_CLASSES = { topLeft: "-top-1.5 -left-2", bottomRight: "-right-1.5 -bottom-2" }

type CardNumberBadgeProps = { number: number; corner?: keyof typeof CORNER_CLASSES }

export function CardNumberBadge({ number, corner = "topLeft" }: CardNumberBadgeProps) {
  return (
    <View
      className={mergeClassNames(
        "pointer-events-none absolute h-5 min-w-5 items-center justify-center rounded-full bg-gold px-1",
        CORNER_CLASSES[corner],
      )}
    >
      <Text
        variant="labelStrong"
        tone="onGold"
        allowFontScaling={false}
        className="text-[11px] leading-[14px]"
      >
        {number}
      </Text>
    </View>
  )
}
