import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { useSpreads } from "@/lib/spreads/queries"
import { convertToReadingSpread, type ReadingSpread } from "@/lib/spreads/readingLayout"
import { BookmarkPlus, Repeat } from "@/lib/theme/icons"

type SpreadActionsProps = { spread: ReadingSpread }

export function SpreadActions({ spread }: SpreadActionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const canSave = useSpreads().data?.every(
    ({ content }) => !isEqual(convertToReadingSpread(content), spread),
  )

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        icon={Repeat}
        label={t("spreads.useAgain")}
        onPress={() => navigation.navigate("ReadingEditor", { spread })}
      />
      {canSave && (
        <Chip
          icon={BookmarkPlus}
          label={t("spreads.save")}
          onPress={() => navigation.navigate("SpreadDesigner", { source: spread })}
        />
      )}
    </View>
  )
}
