import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { JournalBrowser } from "@/components/journal/JournalBrowser"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { TabHeader } from "@/components/ui/TabHeader"
import { useUserId } from "@/lib/account/store"

export function JournalScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const userId = useUserId()
  const [resetCount, setResetCount] = useState(0)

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
      {/* A new key clears the search text and the filters, which must not outlive their user. */}
      <JournalBrowser
        key={`${userId}:${resetCount}`}
        initialSearchText=""
        onClearFilters={() => setResetCount(resetCount + 1)}
      />
    </Screen>
  )
}
