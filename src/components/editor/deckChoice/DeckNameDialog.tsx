import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { z } from "zod"

import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { Chip } from "@/components/ui/Chip"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { Notice } from "@/components/ui/Notice"
import { Text } from "@/components/ui/Text"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { suggestCardSystem } from "@/lib/decks/deckKind"
import { useDeckAccess } from "@/lib/decks/queries"
import { createDeckReference } from "@/lib/editor/deckChoice"
import { useAddOwnedDeck } from "@/lib/editor/queries"
import { useCollection } from "@/lib/records/context"
import {
  NO_DECK,
  resolveDeck,
  type DeckReference,
  type ResolvedDeck,
} from "@/lib/records/deckIdentity"
import { deckContentSchema, MAX_DECK_NAME_LENGTH } from "@/lib/records/schemas/deck"

const CARD_SYSTEM_OPTIONS = ["rider_waite", "custom", "lenormand", "thoth", "marseille"] as const

const deckNameSchema = z.object({ name: deckContentSchema.shape.name })

type DeckNameDialogProps = {
  /** A name that is typed again keeps the card system that it has here. */
  knownDecks: ResolvedDeck[]
  onConfirm: (deck: DeckReference) => void
  onClose: () => void
}

export function DeckNameDialog({ knownDecks, onConfirm, onClose }: DeckNameDialogProps) {
  const { t } = useTranslation()
  const collection = useCollection()
  const { canAddDeck } = useDeckAccess()
  const { mutate: addDeck, isPending, isError } = useAddOwnedDeck()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const [chosenSystem, setChosenSystem] = useState<CardSystem | null>(null)
  const [isAdding, setIsAdding] = useState(true)
  const { control, handleSubmit } = useForm({
    defaultValues: { name: "" },
    resolver: zodResolver(deckNameSchema),
  })
  const typedName = useWatch({ control, name: "name" }).trim()
  const deck = resolveDeck(collection, { ...NO_DECK, deckNameText: typedName })
  const cardSystem =
    chosenSystem ??
    knownDecks.find(({ deckKey }) => deckKey === deck.deckKey)?.cardSystem ??
    suggestCardSystem(typedName, collection.decks.at(-1)?.content.cardSystem ?? "rider_waite")

  const submitDeck = handleSubmit(({ name }) => {
    if (isPending) return
    if (deck.isInCollection) onConfirm(deck)
    else if (!canAddDeck || !isAdding) onConfirm({ deckId: null, deckNameText: name, cardSystem })
    else
      addDeck({ name, cardSystem }, { onSuccess: added => onConfirm(createDeckReference(added)) })
  })

  function getSystemLabel(system: CardSystem) {
    if (system === "rider_waite") return t("decks.kinds.tarot")
    return system === "custom" ? t("decks.kinds.oracle") : t(`cards.systems.${system}`)
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog isOpen onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    )
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("editor.deck.nameTitle")}
      confirmLabel={t("common.done")}
      isLoading={isPending}
      onConfirm={submitDeck}
      onClose={typedName === "" ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <ControlledTextField
        control={control}
        name="name"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t("editor.deck.name")}
        characterLimit={MAX_DECK_NAME_LENGTH}
        onSubmitEditing={() => submitDeck()}
      />
      {deck.isInCollection && !isPending ? (
        <Notice body={t("cardPicker.deck.inCollection", { name: deck.deckNameText })} />
      ) : (
        <View className="gap-1">
          <Text variant="label" tone="muted">
            {t("cardPicker.deck.kind")}
          </Text>
          <View
            role="radiogroup"
            aria-label={t("cardPicker.deck.kind")}
            className="flex-row flex-wrap gap-x-2"
          >
            {CARD_SYSTEM_OPTIONS.map(system => (
              <Chip
                key={system}
                role="radio"
                label={getSystemLabel(system)}
                isSelected={system === cardSystem}
                onPress={() => setChosenSystem(system)}
              />
            ))}
          </View>
          {canAddDeck ? (
            <CheckboxRow
              label={t("cardPicker.deck.addToCollection")}
              isChecked={isAdding}
              onChange={setIsAdding}
            />
          ) : (
            <Text variant="bodySmall" tone="muted">
              {t("cardPicker.deck.limitReached")}
            </Text>
          )}
        </View>
      )}
      {isError && <Notice variant="danger" body={t("cardPicker.deck.addFailed")} />}
    </ConfirmDialog>
  )
}
