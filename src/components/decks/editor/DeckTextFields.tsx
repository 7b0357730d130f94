import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/ui/ControlledTextField"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import { useCollection } from "@/lib/records/context"
import {
  MAX_AUTHOR_LENGTH,
  MAX_DECK_NAME_LENGTH,
  MAX_PRICE_LENGTH,
} from "@/lib/records/schemas/deck"
import { normalizeName } from "@/lib/utils/text"

import { DeckSuggestions } from "./DeckSuggestions"
import { FieldGroup } from "./FieldGroup"

type FieldsProps = { form: DeckForm }
type NameFieldsProps = FieldsProps & { deckId: string; isNew: boolean }

export function NameFields({ form, deckId, isNew }: NameFieldsProps) {
  const { control } = form
  const { t } = useTranslation()
  const normalizedName = normalizeName(useWatch({ control, name: "name" }))
  const otherNames = useCollection()
    .decks.filter(deck => deck.id !== deckId)
    .map(deck => normalizeName(deck.content.name))
  const isDuplicate = otherNames.includes(normalizedName)

  return (
    <>
      <FieldGroup hint={isDuplicate ? t("decks.editor.duplicateName") : undefined}>
        <ControlledTextField
          control={control}
          name="name"
          variant="title"
          label={t("decks.editor.name")}
          placeholder={t("decks.editor.name")}
          characterLimit={MAX_DECK_NAME_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          autoCapitalize="words"
          autoFocus={normalizedName === ""}
        />
      </FieldGroup>
      {isNew && <DeckSuggestions form={form} />}
      <ControlledTextField
        control={control}
        name="author"
        label={t("decks.editor.author")}
        placeholder={t("decks.editor.optional")}
        characterLimit={MAX_AUTHOR_LENGTH}
        autoCapitalize="words"
      />
    </>
  )
}

export function PurchaseFields({ form: { control } }: FieldsProps) {
  const { t } = useTranslation()

  return (
    <>
      <ControlledTextField
        control={control}
        name="priceText"
        label={t("decks.price")}
        placeholder={t("decks.editor.optional")}
        characterLimit={MAX_PRICE_LENGTH}
      />
      <ControlledTextField
        control={control}
        name="url"
        label={t("decks.editor.url")}
        placeholder={t("decks.editor.urlPlaceholder")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  )
}
