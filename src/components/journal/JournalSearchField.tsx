import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { SearchField } from "@/components/ui/SearchField"

const DEBOUNCE_DELAY_MS = 120

type JournalSearchFieldProps = { initialText: string; onSearch: (searchText: string) => void }

/** Owns the typed text, so that a keystroke renders this field and nothing else. */
export function JournalSearchField({ initialText, onSearch }: JournalSearchFieldProps) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const submitSearch = useEffectEvent(onSearch)

  useEffect(() => {
    const timeout = setTimeout(() => submitSearch(text.trim()), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [text])

  return <SearchField label={t("journal.search")} value={text} onChangeText={setText} />
}
