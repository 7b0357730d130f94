import Layers from "lucide-react-native/icons/layers"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useDecks } from "@/lib/decks/queries"
import { useReadingForm } from "@/lib/editor/context"
import { createDeckReference, filterOwnedDecks, resolveDeckName } from "@/lib/editor/deckReference"
import { useCollection } from "@/lib/records/context"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"

import { DeckNameDialog } from "./DeckNameDialog"

export function DeckChip() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { data: decks = [] } = useDecks()
  const reference = useWatch({ control: form.control, name: "deck" })
  const [overlay, setOverlay] = useState<"list" | "name" | null>(null)
  const ownedDecks = filterOwnedDecks(decks)
  const deckName = resolveDeck(useCollection(), reference).deckNameText
  const freeTextName = reference.deckId ? null : deckName

  function selectDeck(nextReference: DeckReference) {
    setOverlay(null)
    form.setValue("deck", nextReference)
  }

  return (
    <>
      <Chip
        icon={Layers}
        label={deckName ?? t("editor.deck.choose")}
        aria-label={deckName ? `${t("editor.deck.title")}, ${deckName}` : undefined}
        onPress={() => setOverlay(ownedDecks.length > 0 ? "list" : "name")}
      />
      <OptionSheet
        isOpen={overlay === "list"}
        onClose={() => setOverlay(null)}
        title={t("editor.deck.title")}
        options={[
          ...ownedDecks.map(deck => ({ value: deck.id, label: deck.content.name })),
          { value: null, label: t("editor.deck.none") },
        ]}
        value={freeTextName ? undefined : reference.deckId}
        onChange={deckId => selectDeck(createDeckReference(decks.find(({ id }) => id === deckId)))}
      >
        <Button
          variant="secondary"
          icon={PencilLine}
          label={t("editor.deck.other")}
          onPress={() => setOverlay("name")}
        />
      </OptionSheet>
      {overlay === "name" && (
        <DeckNameDialog
          initialName={freeTextName ?? ""}
          onConfirm={name => selectDeck(resolveDeckName(name, ownedDecks))}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  )
}
