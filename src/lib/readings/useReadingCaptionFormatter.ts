import { useTranslation } from "react-i18next"

import { useCollection } from "@/lib/records/context"
import { resolveDeck } from "@/lib/records/deckIdentity"
import { resolveReadingType } from "@/lib/records/readingType"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { joinLabels } from "@/lib/utils/text"

import { getReadingTypeLabel } from "./labels"

/** Call once for a list, so that its rows need no query or timer of their own. */
export function useReadingCaptionFormatter(
  isSingleDay = false,
): (content: ReadingContent) => string {
  const { t } = useTranslation()
  const collection = useCollection()
  const { formatRelativeDate, formatRelativeDateTime, formatTime } = useDateFormatter()
  const currentDate = useCurrentDate()

  function formatRecordedTime(content: ReadingContent): string {
    const time = getRecordedTime(content)
    if (isSingleDay) return formatTime(time)
    return formatIsoDate(time) === currentDate
      ? formatRelativeDateTime(time)
      : formatRelativeDate(time)
  }

  return content => {
    const spread = { type: resolveReadingType(content), customTypeLabel: content.customTypeLabel }
    // The row's one card face already shows the type.
    const deckName = spread.type === "single" ? resolveDeck(collection, content).deckNameText : null
    return joinLabels([
      formatRecordedTime(content),
      content.querent && t("reading.querent.caption", { querent: content.querent }),
      deckName || getReadingTypeLabel(spread, t),
    ])
  }
}
