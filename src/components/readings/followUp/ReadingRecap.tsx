import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { getReadingTitle } from "@/lib/readings/labels"
import { useReadingCaptionFormatter } from "@/lib/readings/useReadingCaptionFormatter"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { ReadingContent } from "@/lib/records/schemas/reading"

type ReadingRecapProps = { content: ReadingContent }

export function ReadingRecap(props: ReadingRecapProps) {
  const { t } = useTranslation()
  const content = resolveReading(useCollection(), props.content)
  const formatCaption = useReadingCaptionFormatter()

  return (
    <HeroPanel className="flex-row items-center gap-3 p-3.5">
      <CardFan cards={content.cards} cardWidth={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="onHeroMuted">
          {formatCaption(content)}
        </Text>
        <Text variant="subheading" tone="onHero" numberOfLines={3}>
          {getReadingTitle(content, t)}
        </Text>
      </View>
    </HeroPanel>
  )
}
