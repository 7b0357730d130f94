import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

type NoMatchesProps = { onClearFilters: () => void }

export function NoMatches({ onClearFilters }: NoMatchesProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={Search}
      title={t("journal.noMatches.title")}
      body={t("journal.noMatches.body")}
    >
      <Button variant="secondary" label={t("journal.noMatches.action")} onPress={onClearFilters} />
    </EmptyState>
  )
}
