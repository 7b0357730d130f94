import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { PhotoImage } from "@/components/photos/PhotoImage"
import { getCardHue } from "@/lib/cards/art/cardDesign"
import { getCoverSeed } from "@/lib/decks/coverSeed"
import { useCollection } from "@/lib/records/context"
import type { DeckContent } from "@/lib/records/schemas/deck"
import { useHueGradient } from "@/lib/theme/colorTokens"

/** A card's width as a fraction of the cover's height. */
const CARD_WIDTH_RATIO = 0.42

type DeckCoverProps = {
  content: DeckContent
  height: number
  /** Lets the fan show the user's photos of the deck's cards. */
  deckKey?: string
}

/** The first photo. A deck without one, or whose photo file is absent, gets a fan of cards. */
export function DeckCover({ content, height, deckKey }: DeckCoverProps) {
  const [coverPhoto] = content.photos
  const seed = getCoverSeed(content)
  const backgroundImage = useHueGradient(getCardHue({ name: seed, cardKey: null }))
  const cardFan = (
    <View className="size-full items-center justify-center" style={{ backgroundImage }}>
      <View className="absolute inset-0 bg-shadow" />
      <DeckFan seed={seed} deckKey={deckKey} cardWidth={height * CARD_WIDTH_RATIO} />
    </View>
  )

  return (
    <View style={{ height }}>
      {coverPhoto ? (
        <PhotoImage photoId={coverPhoto.id} placeholder={cardFan} className="size-full" />
      ) : (
        cardFan
      )}
    </View>
  )
}

type DeckFanProps = { seed: string; cardWidth: number; deckKey?: string }

/** The deck's first three card photos. A face that is generated from `seed` replaces a missing one. */
export function DeckFan({ seed, cardWidth, deckKey }: DeckFanProps) {
  const { cardPhotosByDeck } = useCollection()
  const [first, second, third] = (deckKey && cardPhotosByDeck[deckKey]) || []
  const cards = [second, first, third].map(photo => ({
    name: seed,
    cardKey: null,
    photoId: photo?.photoId,
  }))

  return <CardFan cards={cards} cardWidth={cardWidth} />
}
