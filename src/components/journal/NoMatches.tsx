import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

import { DormantBanner } from "./DormantBanner"

type NoMatchesProps = { onClearFilters: () => void }

export function NoMatches({ onClearFilters }: NoMatchesProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={Search}
      title={t("journal.noMatches.title")}
      body={t("journal.noMatches.body")}
      className="grow-0"
    >
      <Button variant="ghost" label={t("journal.noMatches.action")} onPress={onClearFilters} />
      <DormantBanner className="mt-3" />
    </EmptyState>
  )
}
