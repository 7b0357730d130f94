import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PhotoGallery } from "@/components/photos/PhotoGallery"
import { SpreadPanel } from "@/components/spreads/SpreadPanel"
import { useSpreadCards } from "@/components/spreads/useSpreadCards"
import { DetailSection } from "@/components/ui/DetailSection"
import { RichTextView } from "@/components/ui/richText/RichTextView"
import { Text } from "@/components/ui/Text"
import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { Reading } from "@/lib/records/types"
import { getSpreadLayout } from "@/lib/spreads/spreadLayout"
import { useDrawOrdinals } from "@/lib/statistics/queries"

import { DrawnCardRow } from "./DrawnCardRow"
import { OutcomeSection } from "./OutcomeSection"
import { ReadingHeading } from "./ReadingHeading"

type ReadingDetailProps = { reading: Reading }

export function ReadingDetail({ reading }: ReadingDetailProps) {
  const { t } = useTranslation()
  const content = resolveReading(useCollection(), reading.content)
  const cards = useSpreadCards(content)
  const drawOrdinals = useDrawOrdinals(reading.id)

  return (
    <>
      <ReadingHeading content={content} deckName={content.deckNameText} />
      {cards.length > 0 && <SpreadPanel layout={getSpreadLayout(content)} cards={cards} />}
      {content.interpretation !== "" && (
        <DetailSection title={t("reading.interpretation")}>
          <RichTextView html={content.interpretation} />
        </DetailSection>
      )}
      {Boolean(content.outcome) && <OutcomeSection reading={reading} />}
      {cards.length > 0 && (
        <DetailSection title={t("reading.cards")}>
          <View>
            {cards.map(card => (
              <DrawnCardRow
                key={card.id}
                card={card}
                hasNumber={cards.length > 1}
                drawOrdinal={drawOrdinals[card.id]}
              />
            ))}
          </View>
        </DetailSection>
      )}
      {content.photos.length > 0 && (
        <DetailSection title={t("reading.photos")}>
          <PhotoGallery photos={content.photos} />
        </DetailSection>
      )}
      {Boolean(content.notes) && (
        <DetailSection title={t("reading.notes")}>
          <Text selectable>{content.notes}</Text>
        </DetailSection>
      )}
      {!content.outcome && <OutcomeSection reading={reading} />}
    </>
  )
}
