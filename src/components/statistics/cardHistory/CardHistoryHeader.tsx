import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardPhotoButton } from "@/components/decks/cards/CardPhotoButton"
import { CardSyncNotices } from "@/components/decks/cards/CardSyncNotices"
import { CatalogMeaningSection, OwnMeaningSection } from "@/components/decks/cards/MeaningSections"
import { DormantHistoryNotice } from "@/components/decks/DormantHistoryNotice"
import { PhotoErrorNotice } from "@/components/photos/PhotoErrorNotice"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import { joinMeanings } from "@/lib/decks/cards/meanings"
import { useCardPhotoPicker } from "@/lib/photos/useCardPhotoPicker"
import type { ResolvedCard } from "@/lib/records/collection"
import type { DeckCard } from "@/lib/records/types"
import type { CardHistory } from "@/lib/statistics/types"
import { useIsShortScreen } from "@/lib/theme/layout"

import { CardHeroPanel } from "../CardHeroPanel"
import { CardStatistics } from "./CardStatistics"
import { useHistoryDescription } from "./useHistoryDescription"

/** In points. */
const FACE_WIDTHS = { regular: 120, short: 92 }

type CardHistoryHeaderProps = { card: ResolvedCard; history: CardHistory; entries: DeckCard[] }

export function CardHistoryHeader({ card, history, entries }: CardHistoryHeaderProps) {
  const { t } = useTranslation()
  const description = useHistoryDescription(history)
  const faceWidth = FACE_WIDTHS[useIsShortScreen() ? "short" : "regular"]
  const { errorCode, pickPhoto } = useCardPhotoPicker(card)
  const catalogCard = findCatalogCard(card.cardKey)

  return (
    <View className="gap-3.5 pt-1 pb-2">
      <CardHeroPanel
        {...card}
        faceWidth={faceWidth}
        isLabelHidden
        overline={card.deckNameText ?? (catalogCard && t(`cards.suits.${catalogCard.suit}`))}
        description={description}
      >
        <CardPhotoButton card={card} onPick={pickPhoto} />
      </CardHeroPanel>
      {errorCode && <PhotoErrorNotice errorCode={errorCode} />}
      <CardSyncNotices entries={entries} />
      <OwnMeaningSection card={card} text={joinMeanings(entries)} />
      {catalogCard && <CatalogMeaningSection card={catalogCard} />}
      <CardStatistics identity={card.identity} timeline={history.timeline} />
      <SectionHeader title={t("decks.card.readings")} className="pt-1.5" />
      {history.hasDormantReadings && <DormantHistoryNotice subject="card" />}
    </View>
  )
}
