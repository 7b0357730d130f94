import { useWatch } from "react-hook-form"
import { View } from "react-native"

import { DeckCover } from "@/components/decks/DeckCover"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import type { Deck } from "@/lib/records/types"

/** In points. */
const HEIGHT = 164

type CoverPreviewProps = { form: DeckForm; storedDeck: Deck }

/** The cover that the deck will have with the form's photos. */
export function CoverPreview({ form: { control }, storedDeck }: CoverPreviewProps) {
  const photos = useWatch({ control, name: "photos" })

  return (
    <View className="overflow-hidden rounded-panel">
      <DeckCover
        content={{ ...storedDeck.content, photos }}
        deckKey={storedDeck.id}
        height={HEIGHT}
      />
    </View>
  )
}
