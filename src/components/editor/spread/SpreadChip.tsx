import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { getReadingTypeLabel } from "@/lib/readings/labels"
import { estimateLineCount } from "@/lib/spreads/labelGeometry"
import type { ReadingSpread } from "@/lib/spreads/readingLayout"
import { ChevronDown } from "@/lib/theme/icons"
import { useScaledWidth } from "@/lib/theme/layout"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { EditorNavigation } from "@/navigation/routes"

/** In points. MIN_NAME_WIDTH is what the smallest screen leaves beside the extra card button. */
const MIN_NAME_WIDTH = 88
const NAME_FONT_SIZE = 14

const MAX_NAME_LINE_COUNT = 2
/** In points at font scale 1. With less room, the extra card button wraps to the next line. */
const MIN_WIDTHS = { shortName: 128, longName: 176 }

type SpreadChipProps = { spread: ReadingSpread }

export function SpreadChip({ spread }: SpreadChipProps) {
  const { t } = useTranslation()
  const navigation = useNavigation<EditorNavigation>()
  const name = getReadingTypeLabel(spread, t)
  const isNameLong = estimateLineCount(name, MIN_NAME_WIDTH, NAME_FONT_SIZE) > MAX_NAME_LINE_COUNT
  const flexBasis = useScaledWidth(MIN_WIDTHS[isNameLong ? "longName" : "shortName"])

  function openChooser() {
    dismissKeyboard()
    navigation.navigate("SpreadChooser")
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t("spreads.title")}, ${name}`}
      onPress={openChooser}
      className="min-h-11 max-w-full grow items-start justify-center py-1 active:opacity-70"
      style={{ flexBasis }}
    >
      <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-on-hero/12 py-1 pr-2.5 pl-3.5">
        <Text
          variant="label"
          tone="onHero"
          numberOfLines={MAX_NAME_LINE_COUNT}
          className="min-w-0 shrink"
        >
          {name}
        </Text>
        <InlineIcon icon={ChevronDown} tone="onHero" size={16} />
      </View>
    </Pressable>
  )
}
