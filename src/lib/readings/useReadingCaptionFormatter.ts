import { useTranslation } from "react-i18next"

import { useCollection } from "@/lib/records/context"
import { resolveDeck } from "@/lib/records/deckIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

import { getReadingTypeLabel } from "./labels"

/** Call once for a list, so that its rows need no query or timer of their own. */
export function useReadingCaptionFormatter(): (content: ReadingContent) => string {
  const { t } = useTranslation()
  const collection = useCollection()
  const { formatRelativeDate, formatRelativeDateTime } = useDateFormatter()
  const currentDate = useCurrentDate()

  return content => {
    const time = getRecordedTime(content)
    const isToday = formatIsoDate(time) === currentDate
    // The row's one card face already shows the type.
    const deckName =
      content.type === "single" ? resolveDeck(collection, content).deckNameText : null
    return joinLabels([
      isToday ? formatRelativeDateTime(time) : formatRelativeDate(time),
      deckName || getReadingTypeLabel(content, t),
    ])
  }
}
