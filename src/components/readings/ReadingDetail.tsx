import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { PhotoGallery } from "@/components/photos/PhotoGallery"
import { AnswerHeading } from "@/components/spreads/AnswerHeading"
import { SpreadActions } from "@/components/spreads/SpreadActions"
import { SpreadPanel } from "@/components/spreads/SpreadPanel"
import { DetailSection } from "@/components/ui/DetailSection"
import { LazyContent } from "@/components/ui/LazyScrollScreen"
import { RichTextView } from "@/components/ui/richText/RichTextView"
import { Text } from "@/components/ui/Text"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { Reading } from "@/lib/records/types"
import { arrangeCards, extractSpread } from "@/lib/spreads/readingLayout"

import { DrawnCardList } from "./DrawnCardList"
import { OutcomeSection } from "./OutcomeSection"
import { ReadingHeading } from "./ReadingHeading"

/** In points. */
const MAX_DIAGRAM_HEIGHT = 460
const MAX_CARD_WIDTH = 136
/** The notes of up to this many cards come before the interpretation. More would bury it. */
const MAX_LEADING_CARD_COUNT = 15

type ReadingDetailProps = { reading: Reading }

export function ReadingDetail({ reading }: ReadingDetailProps) {
  const { t } = useTranslation()
  const collection = useCollection()
  const navigation = useNavigation()
  const content = resolveReading(collection, reading.content)
  const spread = extractSpread(content, t)
  const { cards } = arrangeCards(content, t)
  const areCardsFirst = cards.length <= MAX_LEADING_CARD_COUNT && cards.some(card => card.note)

  function openCard(order: number) {
    const card = cards.find(other => other.order === order)
    if (card) navigation.navigate("CardHistory", card)
  }

  const spreadActions = (spread.layout.length > 1 || spread.type === "custom") && (
    <SpreadActions spread={spread} />
  )
  const cardList = cards.length > 0 && (
    <DetailSection title={t("reading.cards")}>
      <DrawnCardList
        readingId={reading.id}
        cards={cards}
        positionCount={spread.layout.length}
        onPress={openCard}
      />
      {spreadActions}
    </DetailSection>
  )

  return (
    <>
      <ReadingHeading content={content} />
      {(cards.length > 0 || content.answer) && (
        <SpreadPanel
          layout={spread.layout}
          cards={cards}
          maxHeight={MAX_DIAGRAM_HEIGHT}
          maxCardWidth={MAX_CARD_WIDTH}
          header={content.answer && <AnswerHeading answer={content.answer} />}
          onPress={openCard}
        />
      )}
      {areCardsFirst && cardList}
      {content.interpretation !== "" && (
        <DetailSection title={t("reading.interpretation")}>
          <RichTextView html={content.interpretation} />
        </DetailSection>
      )}
      <LazyContent>
        {Boolean(content.outcome) && <OutcomeSection reading={reading} />}
        {!areCardsFirst && cardList}
        {cards.length === 0 && spreadActions}
        {content.photos.length > 0 && (
          <DetailSection title={t("reading.photos")}>
            <PhotoGallery photos={content.photos} cards={content.cards} />
          </DetailSection>
        )}
        {Boolean(content.notes) && (
          <DetailSection title={t("reading.notes")}>
            <Text selectable>{content.notes}</Text>
          </DetailSection>
        )}
        {!content.outcome && <OutcomeSection reading={reading} />}
      </LazyContent>
    </>
  )
}
