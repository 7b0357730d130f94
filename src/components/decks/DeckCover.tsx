import { View } from "react-native"

import { DecorativeCardFan } from "@/components/cards/DecorativeCardFan"
import { PhotoImage } from "@/components/photos/PhotoImage"
import { GradientFill } from "@/components/ui/GradientFill"
import { getCardHue } from "@/lib/cards/art/cardDesign"
import { getCoverSeed } from "@/lib/decks/coverSeed"
import type { DeckContent } from "@/lib/records/schemas/deck"

/** A card's width as a fraction of the cover's height. */
const CARD_WIDTH_RATIO = 0.42

type DeckCoverProps = { content: DeckContent; height: number }

/** The first photo. A deck without one, or whose photo has not arrived yet, gets a fan of cards. */
export function DeckCover({ content, height }: DeckCoverProps) {
  const [coverPhoto] = content.photos
  const seed = getCoverSeed(content)
  const cardFan = (
    <View className="size-full items-center justify-center">
      <GradientFill hue={getCardHue({ name: seed, cardKey: null })} />
      <View className="absolute inset-0 bg-shadow" />
      <DecorativeCardFan seed={seed} cardWidth={height * CARD_WIDTH_RATIO} />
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
