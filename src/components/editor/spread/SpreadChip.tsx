import { useNavigation } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { getReadingTypeLabel } from "@/lib/readings/labels"
import type { ReadingSpread } from "@/lib/spreads/readingLayout"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { EditorNavigation } from "@/navigation/routes"

type SpreadChipProps = { spread: ReadingSpread }

export function SpreadChip({ spread }: SpreadChipProps) {
  const { t } = useTranslation()
  const navigation = useNavigation<EditorNavigation>()
  const name = getReadingTypeLabel(spread, t)

  function openChooser() {
    dismissKeyboard()
    navigation.navigate("SpreadChooser")
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t("spreads.title")}, ${name}`}
      onPress={openChooser}
      className="min-h-11 max-w-full grow basis-32 items-start justify-center active:opacity-70"
    >
      <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-on-hero/12 py-1 pr-2.5 pl-3.5">
        <Text variant="label" tone="onHero" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <InlineIcon icon={ChevronDown} tone="onHero" size={16} />
      </View>
    </Pressable>
  )
}
