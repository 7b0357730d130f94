import Layers from "lucide-react-native/icons/layers"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { useReadingForm } from "@/lib/editor/context"
import { useCollection } from "@/lib/records/context"
import { NO_DECK, resolveDeck } from "@/lib/records/deckIdentity"

import { DeckChooser } from "./deckChoice/DeckChooser"

export function DeckChip() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const reference = useWatch({ control: form.control, name: "deck" })
  const [isOpen, setIsOpen] = useState(false)
  const deckName = resolveDeck(useCollection(), reference).deckNameText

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
          onChange={deck => form.setValue("deck", deck)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
