import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Image, Star } from "@/lib/theme/icons"
import { capitalizeText } from "@/lib/utils/text"

type MarksProps = { photoCount: number; isFavorite: boolean }
type ReadingRowCaptionProps = MarksProps & { text: string }

export function ReadingRowCaption({ text, photoCount, isFavorite }: ReadingRowCaptionProps) {
  const caption = (
    <Text variant="caption" tone="muted" numberOfLines={1} className="shrink grow">
      {capitalizeText(text)}
    </Text>
  )
  if (photoCount === 0 && !isFavorite) return caption

  return (
    <View className="flex-row items-center gap-1.5">
      {caption}
      <Marks photoCount={photoCount} isFavorite={isFavorite} />
    </View>
  )
}

function Marks({ photoCount, isFavorite }: MarksProps) {
  const { t } = useTranslation()

  return (
    <>
      {photoCount > 0 && (
        <View role="img" aria-label={t("common.counts.photoCount", { count: photoCount })}>
          <InlineIcon icon={Image} tone="muted" size={14} />
        </View>
      )}
      {isFavorite && (
        <View role="img" aria-label={t("reading.favorite")}>
          <InlineIcon icon={Star} tone="accent" size={14} isFilled />
        </View>
      )}
    </>
  )
}
