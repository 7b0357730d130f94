import { Pressable } from "react-native"

import { CardFace } from "@/components/cards/CardFace"

import type { SpreadCard } from "./useSpreadCards"

type SpreadCardFaceProps = { card: SpreadCard; width: number }

export function SpreadCardFace({ card, width }: SpreadCardFaceProps) {
  return (
    <Pressable tabIndex={-1} onPress={card.openHistory} className="active:opacity-75">
      <CardFace
        name={card.name}
        cardKey={card.cardKey}
        reversed={card.reversed}
        cardSystem={card.cardSystem}
        width={width}
      />
    </Pressable>
  )
}
