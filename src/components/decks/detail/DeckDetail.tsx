import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import { chunk } from "es-toolkit/array/chunk"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PlaceholderPanel } from "@/components/decks/PlaceholderPanel"
import { ErrorState } from "@/components/ui/ErrorState"
import { FlashListCell } from "@/components/ui/FlashListCell"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useKnownCards, type KnownCard } from "@/lib/decks/cards/queries"
import { useDeckReadingSummary } from "@/lib/decks/queries"
import { useFilteredReadings } from "@/lib/journal/queries"
import { pickCardReference } from "@/lib/records/cardIdentity"
import type { ResolvedDeck } from "@/lib/records/deckIdentity"
import type { Deck, Reading } from "@/lib/records/types"
import { useIsStacked, useListContentStyle } from "@/lib/theme/layout"
import { joinLabels } from "@/lib/utils/text"

import { DormantHistoryNotice } from "../DormantHistoryNotice"
import { CardGridHeader } from "./CardGridHeader"
import { CardGridRow, useCardGrid } from "./CardGridRow"
import { DeckHeading } from "./DeckHeading"
import { DeckMainAction } from "./DeckMainAction"
import { DeckNotes } from "./DeckNotes"

/** In points. On a narrower screen, the reading count would wrap its segment's label. */
const MIN_COUNT_LABEL_WIDTH = 320

type Section = "cards" | "readings" | "notes"
type ListItem = KnownCard[] | Reading

type DeckDetailProps = {
  deck: ResolvedDeck
  /** Undefined for a typed or deleted deck. */
  record: Deck | undefined
  notices: ReactNode
  renderReading: (reading: Reading) => ReactElement
}

/** One list for all sections, so that the heading keeps its scroll position when they change. */
export function DeckDetail({ deck, record, notices, renderReading }: DeckDetailProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contentStyle = useListContentStyle()
  const { columnCount } = useCardGrid()
  const isNarrow = useIsStacked(MIN_COUNT_LABEL_WIDTH)
  const cardsQuery = useKnownCards(deck)
  const summaryQuery = useDeckReadingSummary(deck.deckKey)
  const [selectedSection, setSection] = useState<Section | null>(null)
  const readingsQuery = useFilteredReadings(
    { deckKey: deck.deckKey },
    { isEnabled: selectedSection === "readings" },
  )

  const queries = [cardsQuery, summaryQuery, readingsQuery]
  if (queries.some(query => query.isError)) {
    return (
      <View className="flex-1 px-5">
        <ErrorState onRetry={() => queries.forEach(query => query.refetch())} />
      </View>
    )
  }
  if (cardsQuery.isPending || !summaryQuery.data) return null

  const { cards } = cardsQuery
  const { readingCount, hasDormantReadings } = summaryQuery.data
  const cardCount = Math.max(deck.cardCount ?? 0, cards.length)
  const sections = listSections(record, readingCount)
  const section = sections.find(name => name === selectedSection) ?? sections[0]
  const items: Record<Section, ListItem[]> = {
    cards: chunk(cards, columnCount),
    readings: readingsQuery.data?.readings ?? [],
    notes: [],
  }

  function renderItem({ item }: { item: ListItem }) {
    if (!Array.isArray(item)) return <View className="pb-2">{renderReading(item)}</View>
    return (
      <CardGridRow
        cards={item}
        isUndrawnDimmed={cards.some(card => card.drawCount > 0)}
        onOpen={card => navigation.navigate("CardHistory", pickCardReference(card))}
      />
    )
  }

  function getSectionLabel(name: Section) {
    const hasCount = name === "readings" && readingCount > 0 && !isNarrow
    return joinLabels([t(`decks.detail.sections.${name}`), hasCount && String(readingCount)])
  }

  const header = (
    <View className={section === "cards" ? "gap-3 pt-1" : "gap-3 pt-1 pb-3"}>
      {notices}
      <DeckHeading deck={deck} content={record?.content} cardCount={cardCount} />
      <DeckMainAction deck={deck} record={record} />
      {sections.length > 1 && (
        <SegmentedControl
          options={sections.map(value => ({ value, label: getSectionLabel(value) }))}
          value={section}
          onChange={setSection}
        />
      )}
      {section === "cards" && (
        <CardGridHeader
          deck={deck}
          cards={cards}
          cardCount={cardCount}
          hasDormantReadings={hasDormantReadings}
        />
      )}
      {section === "readings" && hasDormantReadings && <DormantHistoryNotice subject="deck" />}
      {section === "readings" && !hasDormantReadings && readingCount === 0 && (
        <PlaceholderPanel message={t("decks.detail.noReadings")} />
      )}
      {section === "notes" && record && <DeckNotes record={record} />}
    </View>
  )

  return (
    <FlashList
      data={items[section]}
      renderItem={renderItem}
      keyExtractor={(item, index) => (Array.isArray(item) ? `cards-${index}` : item.id)}
      getItemType={item => (Array.isArray(item) ? "cards" : "reading")}
      CellRendererComponent={FlashListCell}
      ListHeaderComponent={header}
      onEndReached={() => {
        if (section === "readings") void readingsQuery.fetchNextPage({ cancelRefetch: false })
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  )
}

/** The first section is the default. */
function listSections(record: Deck | undefined, readingCount: number): [Section, ...Section[]] {
  if (!record) return ["cards", "readings"]
  if (record.content.status === "owned") return ["cards", "readings", "notes"]
  // A wished deck has readings if the user has read with a borrowed copy.
  return readingCount > 0 ? ["notes", "cards", "readings"] : ["notes"]
}
