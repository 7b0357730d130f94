import { useTranslation } from "react-i18next"

import { useCollection } from "@/lib/records/context"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { labelDuplicateNames } from "./deckList"

/** For each deck that shares its name with another, a label that distinguishes it, by deck id. */
export function useDuplicateNameLabels(): Map<string, string | null> {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()

  return labelDuplicateNames(useCollection().decks, [
    deck => deck.content.author,
    deck => t(`cards.systems.${deck.content.cardSystem}`),
    deck => t("decks.list.addedOn", { date: formatDate(deck.createdAt, "shortDayMonthYear") }),
    (_deck, index) => t("decks.list.copyNumber", { number: index + 1 }),
  ])
}
