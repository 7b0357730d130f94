import { Pressable } from "react-native"

import { useLanguage } from "@/lib/i18n/i18n"
import { getDisplayName, type ResolvedCard } from "@/lib/records/collection"

import { CardHeroPanel } from "./CardHeroPanel"
import { useOpenCardHistory } from "./useOpenCardHistory"

type HighlightPanelProps = { card: ResolvedCard; overline: string; description: string }

export function HighlightPanel({ card, overline, description }: HighlightPanelProps) {
  const language = useLanguage()
  const openCardHistory = useOpenCardHistory()

  return (
    <Pressable role="button" onPress={() => openCardHistory(card)} className="active:opacity-80">
      <CardHeroPanel
        name={getDisplayName(card, language)}
        cardKey={card.cardKey}
        cardSystem={card.cardSystem}
        overline={overline}
        description={description}
      />
    </Pressable>
  )
}
