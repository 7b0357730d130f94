import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { DeckCover } from "@/components/decks/DeckCover"
import { RecordStateTags } from "@/components/records/RecordStateTags"
import { Button } from "@/components/ui/Button"
import { IconBadge } from "@/components/ui/IconBadge"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { Deletion } from "@/lib/journal/recentlyDeleted/deletions"
import { getReadingTitle } from "@/lib/readings/labels"
import { resolveCard, resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { LayoutGrid, Moon } from "@/lib/theme/icons"
import { getRecordedTime } from "@/lib/time/localTime"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

type DeletionRowProps = { deletion: Deletion; onRestore: () => void; onErase: () => void }

export function DeletionRow({ deletion, onRestore, onErase }: DeletionRowProps) {
  const { t } = useTranslation()
  const { caption, title } = useDeletionLabels(deletion)
  const restoreLabel = t("deletion.restore")
  const eraseLabel = t("deletion.erasure.action")

  return (
    <Surface className="mb-2.5 gap-1.5 px-2.5 pt-2.5 pb-2">
      <View accessible className="min-h-18 flex-row items-center gap-2.5">
        <View className="w-20 items-center">
          <DeletionThumbnail {...deletion} />
        </View>
        <View className="flex-1 gap-px">
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {t("deletion.list.remainingDays", { count: deletion.remainingDayCount })}
          </Text>
          <RecordStateTags record={deletion.record} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          variant="secondary"
          size="compact"
          className="grow"
          label={restoreLabel}
          aria-label={`${restoreLabel}, ${title}`}
          onPress={onRestore}
        />
        <Button
          variant="ghost"
          size="compact"
          className="grow"
          label={eraseLabel}
          aria-label={`${eraseLabel}, ${title}`}
          onPress={onErase}
        />
      </View>
    </Surface>
  )
}

function useDeletionLabels({ record, isDormant }: Deletion): { caption: string; title: string } {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const collection = useCollection()

  if (record.recordType !== "reading") {
    const deckName = record.recordType === "deckCard" && record.content.deckNameText
    const caption = joinLabels([t(`deletion.list.types.${record.recordType}`), deckName])
    return { caption, title: record.content.name }
  }
  const date = formatDate(getRecordedTime(record.content), "dayMonthYear")
  if (isDormant) return { caption: t("deletion.list.dormantReading"), title: date }
  return { caption: date, title: getReadingTitle(resolveReading(collection, record.content), t) }
}

function DeletionThumbnail({ record, isDormant }: Deletion) {
  const collection = useCollection()

  if (isDormant) return <IconBadge icon={Moon} hue="violet" size={52} />

  switch (record.recordType) {
    case "reading":
      return <CardFan cards={resolveReading(collection, record.content).cards} cardWidth={40} />
    case "deck":
      return (
        <View aria-hidden className="w-18 overflow-hidden rounded-control">
          <DeckCover content={record.content} height={64} />
        </View>
      )
    case "deckCard": {
      const card = resolveCard(collection, { ...record.content, cardSystem: null })
      return (
        <CardFan cards={[{ ...card, photoId: record.content.photo?.id ?? null }]} cardWidth={40} />
      )
    }
    case "spread":
      return <IconBadge icon={LayoutGrid} hue="violet" size={52} />
  }
}
