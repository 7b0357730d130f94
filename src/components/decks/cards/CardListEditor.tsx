import { useTranslation } from "react-i18next"

import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { Button } from "@/components/ui/Button"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import type { CardListFormValues } from "@/lib/decks/cards/schema"
import { useCardListForm } from "@/lib/decks/cards/useCardListForm"
import type { DraftSession } from "@/lib/records/drafts/types"

import { CardListPanel } from "./CardListPanel"

/** In points. A longer list scrolls inside the field, which keeps the preview in view. */
const FIELD_HEIGHT = 168

type CardListEditorProps = {
  session: DraftSession<CardListFormValues>
  onSaved: (addedCount: number) => void
}

export function CardListEditor({ session, onSaved }: CardListEditorProps) {
  const { t } = useTranslation()
  const { form, draft, preview, canSubmit } = useCardListForm(session, onSaved)
  const { newNames, knownNames, issue } = preview
  const title = t("decks.addCards.title")

  const footer = (
    <Button
      label={newNames.length > 0 ? t("decks.addCards.confirm", { count: newNames.length }) : title}
      isDisabled={!canSubmit}
      onPress={() => draft.saveContent(newNames)}
    />
  )

  return (
    <ScrollScreen header={<EditorHeader title={title} draft={draft} />} footer={footer}>
      {session.isRestored && <RestoredDraftNotice />}
      <Text tone="muted">{t("decks.addCards.body")}</Text>
      <ControlledTextField
        control={form.control}
        name="listText"
        label={t("decks.addCards.label")}
        placeholder={t("decks.addCards.placeholder")}
        error={issue ? t(`decks.addCards.issues.${issue.code}`, issue) : undefined}
        multiline
        autoFocus={!session.isRestored}
        autoCorrect={false}
        autoCapitalize="words"
        style={{ height: FIELD_HEIGHT }}
      />
      <CardListPanel newNames={newNames} knownNames={knownNames} />
    </ScrollScreen>
  )
}
