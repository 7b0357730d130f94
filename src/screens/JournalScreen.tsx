import { useState } from "react"
import { useTranslation } from "react-i18next"

import { JournalBrowser } from "@/components/journal/JournalBrowser"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { Plus } from "@/lib/theme/icons"
import type { TabScreenProps } from "@/navigation/routes"

export function JournalScreen({ navigation, route: { params } }: TabScreenProps<"Journal">) {
  const { t } = useTranslation()
  const [search, setSearch] = useState({ params, text: params?.searchText ?? "", resetCount: 0 })

  function resetSearch(text: string) {
    setSearch({ params, text, resetCount: search.resetCount + 1 })
  }

  // Each navigation has its own `params` object, also when it repeats a `searchText`.
  if (params && params !== search.params) resetSearch(params.searchText)

  const addButton = (
    <IconButton
      icon={Plus}
      variant="filled"
      label={t("reading.new")}
      onPress={() => navigation.navigate("ReadingEditor")}
    />
  )

  return (
    <Screen isPadded={false} header={<TabHeader title={t("journal.title")} actions={addButton} />}>
      {/* A new key clears the search text and the filters. */}
      <JournalBrowser
        key={search.resetCount}
        initialSearchText={search.text}
        onClearFilters={() => resetSearch("")}
      />
    </Screen>
  )
}
