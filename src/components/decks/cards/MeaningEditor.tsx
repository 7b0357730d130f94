import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import type { MeaningFormValues } from "@/lib/decks/cards/schema"
import { useMeaningForm } from "@/lib/decks/cards/useMeaningForm"
import type { ResolvedCard } from "@/lib/records/collection"
import type { DraftSession } from "@/lib/records/drafts/types"
import { MAX_MEANING_LENGTH } from "@/lib/records/schemas/deckCard"
import { joinLabels } from "@/lib/utils/text"

/** In points. */
const FACE_WIDTH = 56
const MIN_FIELD_HEIGHT = 180

type MeaningEditorProps = {
  card: ResolvedCard
  session: DraftSession<MeaningFormValues>
  onSaved: () => void
}

export function MeaningEditor({ card, session, onSaved }: MeaningEditorProps) {
  const { t } = useTranslation()
  const { form, draft, submitForm } = useMeaningForm(session, onSaved)
  const { texts } = session.values
  const title = t("decks.meaning.own")

  return (
    <ScrollScreen header={<EditorHeader title={title} draft={draft} onSave={submitForm} />}>
      {session.isRestored && <RestoredDraftNotice />}
      <View className="flex-row items-center gap-3.5">
        <CardFace {...card} width={FACE_WIDTH} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{card.name}</Text>
          <Text variant="bodySmall" tone="muted">
            {card.cardKey === null ? card.deckNameText : t("decks.meaning.allDecks")}
          </Text>
        </View>
      </View>
      {texts.map((_text, index) => (
        <ControlledTextField
          key={index}
          control={form.control}
          name={`texts.${index}`}
          label={joinLabels([t("decks.meaning.prompt"), texts.length > 1 && String(index + 1)])}
          placeholder={t("decks.meaning.placeholder")}
          characterLimit={MAX_MEANING_LENGTH}
          multiline
          autoFocus={index === 0 && !session.isRestored}
          style={{ minHeight: MIN_FIELD_HEIGHT }}
        />
      ))}
    </ScrollScreen>
  )
}
