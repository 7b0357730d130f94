import { ScrollView } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { CATALOG_CARDS } from "@/lib/cards/catalog/catalogCards"

const CARD_WIDTH = 112

/** Hides names and numerals, to check that the art alone tells the cards apart. */
export function CardFaceGallery() {
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="flex-row flex-wrap justify-center gap-2"
      contentContainerStyle={{ paddingVertical: 64 }}
    >
      {CATALOG_CARDS.map(({ key }) => (
        <CardFace key={key} name={key} cardKey={key} width={CARD_WIDTH} isLabelHidden />
      ))}
    </ScrollView>
  )
}
