import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { useReadingForm } from "@/lib/editor/context"
import { reparseShorthand } from "@/lib/editor/deckChoice"
import { useLanguage } from "@/lib/i18n/i18n"
import { useCollection } from "@/lib/records/context"
import { NO_DECK, resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
import { Layers } from "@/lib/theme/icons"

import { DeckChooser } from "./deckChoice/DeckChooser"

export function DeckChip() {
  const { t } = useTranslation()
  const language = useLanguage()
  const collection = useCollection()
  const form = useReadingForm()
  const reference = useWatch({ control: form.control, name: "deck" })
  const [isOpen, setIsOpen] = useState(false)
  const deckName = resolveDeck(collection, reference).deckNameText

  function changeDeck(deck: DeckReference) {
    const cards = reparseShorthand(form.getValues("cards"), resolveDeck(collection, deck), language)
    form.setValue("deck", deck)
    form.setValue("cards", cards)
  }

  return (
    <>
      <Chip
        icon={Layers}
        label={deckName ?? t("editor.deck.choose")}
        aria-label={deckName ? `${t("editor.deck.title")}, ${deckName}` : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeckChooser
          title={t("editor.deck.title")}
          value={reference}
          baseDeck={NO_DECK}
          onChange={changeDeck}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
