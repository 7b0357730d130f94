import { Pressable } from "react-native"

import { useLanguage } from "@/lib/i18n/i18n"
import type { IdentifiedCard } from "@/lib/records/cardIdentity"
import { attachPhotoId, getDisplayName } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"

import { CardHeroPanel } from "./CardHeroPanel"
import { useOpenCardHistory } from "./useOpenCardHistory"

type HighlightPanelProps = { card: IdentifiedCard; overline: string; description: string }

export function HighlightPanel({ card, overline, description }: HighlightPanelProps) {
  const language = useLanguage()
  const collection = useCollection()
  const openCardHistory = useOpenCardHistory()

  return (
    <Pressable role="button" onPress={() => openCardHistory(card)} className="active:opacity-80">
      <CardHeroPanel
        {...attachPhotoId(collection, card)}
        name={getDisplayName(card, language)}
        overline={overline}
        description={description}
      />
    </Pressable>
  )
}
