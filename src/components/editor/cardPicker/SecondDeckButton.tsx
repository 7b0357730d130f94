import Layers from "lucide-react-native/icons/layers"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { useDecks } from "@/lib/decks/queries"
import { filterOwnedDecks } from "@/lib/editor/deckReference"
import { useCollection } from "@/lib/records/context"
import { resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"

type SecondDeckButtonProps = {
  readingDeck: DeckReference
  /** Null for the reading's deck. */
  deckId: string | null
  onChange: (deckId: string | null) => void
}

export function SecondDeckButton({ readingDeck, deckId, onChange }: SecondDeckButtonProps) {
  const { t } = useTranslation()
  const collection = useCollection()
  const { data: decks = [] } = useDecks()
  const [isOpen, setIsOpen] = useState(false)
  const otherDecks = filterOwnedDecks(decks).filter(deck => deck.id !== readingDeck.deckId)

  if (otherDecks.length === 0) return null

  return (
    <>
      <IconButton
        icon={Layers}
        variant="filled"
        label={t("cardPicker.otherDeck")}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("cardPicker.otherDeck")}
        options={[
          {
            value: null,
            label: resolveDeck(collection, readingDeck).deckNameText ?? t("editor.deck.none"),
          },
          ...otherDecks.map(deck => ({ value: deck.id, label: deck.content.name })),
        ]}
        value={deckId}
        onChange={onChange}
      />
    </>
  )
}
