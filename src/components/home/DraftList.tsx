import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { Icon } from "@/components/ui/Icon"
import { IconBadge } from "@/components/ui/IconBadge"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { useCollection } from "@/lib/records/context"
import { getEditorRoute, getEditorType } from "@/lib/records/drafts/editorRoutes"
import { useDrafts } from "@/lib/records/drafts/queries"
import type { StoredDraft } from "@/lib/records/drafts/types"
import { ChevronRight, NotebookPen } from "@/lib/theme/icons"

import { summarizeDraft } from "./draftSummary"

export function DraftList() {
  const { data: drafts = [] } = useDrafts()

  if (drafts.length === 0) return null

  return (
    <View className="gap-2">
      {drafts.map(({ recordType, draft }) => (
        <DraftRow key={draft.id} recordType={recordType} draft={draft} />
      ))}
    </View>
  )
}

function DraftRow({ recordType, draft }: StoredDraft) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title, cards } = summarizeDraft(draft, useCollection(), t)

  return (
    <Surface
      onPress={() => navigation.navigate(...getEditorRoute({ recordType, draft }))}
      className="min-h-19 flex-row items-center gap-2.5 border-dashed border-accent py-2 pr-3 pl-2.5"
    >
      <View className="w-16 items-center">
        {cards.length > 0 ? (
          <CardFan cards={cards} cardWidth={32} />
        ) : (
          <IconBadge icon={NotebookPen} hue="violet" />
        )}
      </View>
      <View className="flex-1 gap-px">
        <Text variant="caption" tone="accent">
          {t(`drafts.labels.${draft.baseVersion ? "edit" : getEditorType({ recordType, draft })}`)}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {title || t("drafts.resume")}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Surface>
  )
}
