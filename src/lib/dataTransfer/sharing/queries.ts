import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { resolveReading } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { useServices } from "@/lib/services"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { formatReadingText } from "./readingText"

export function useShareReadingText(): UseMutationResult<void, Error, ReadingContent> {
  const { t } = useTranslation()
  const dateFormatter = useDateFormatter()
  const collection = useCollection()
  const { documents } = useServices()
  return useMutation({
    mutationFn: content =>
      documents.shareText(
        formatReadingText(resolveReading(collection, content), { t, dateFormatter }),
      ),
  })
}
