import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Search, Star } from "@/lib/theme/icons"

type NoMatchesProps = { isFavoriteFilter: boolean; onClearFilters: () => void }

export function NoMatches({ isFavoriteFilter, onClearFilters }: NoMatchesProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={isFavoriteFilter ? Star : Search}
      title={t("journal.noMatches.title")}
      body={t(isFavoriteFilter ? "journal.noMatches.favoriteBody" : "journal.noMatches.body")}
      className="grow-0"
    >
      <Button variant="ghost" label={t("journal.noMatches.action")} onPress={onClearFilters} />
    </EmptyState>
  )
}
