import { keepPreviousData, useQuery } from "@tanstack/react-query"

import { useLanguage } from "@/lib/i18n/i18n"

import { selectDailyMessage, type MessageRecipient } from "./selection"

/** `localDate` is YYYY-MM-DD. Returns undefined until the first hash resolves. */
export function useDailyMessage(profile: MessageRecipient, localDate: string): string | undefined {
  const language = useLanguage()
  const { data: message } = useQuery({
    queryKey: ["dailyMessage", profile.id, profile.archetype, localDate, language],
    queryFn: () => selectDailyMessage(profile, localDate, language),
    placeholderData: keepPreviousData,
  })
  return message?.text
}
