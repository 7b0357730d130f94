import { useTranslation } from "react-i18next"

import { ExistingAccountButton } from "@/components/account/ExistingAccountButton"
import { DecorativeCardFan } from "@/components/cards/CardFan"
import { DormantBanner } from "@/components/journal/DormantBanner"
import { EmptyState } from "@/components/ui/EmptyState"
import { useIsFirstSyncPending } from "@/lib/account/sync/queries"
import { useIsShortScreen } from "@/lib/theme/layout"

import { NewReadingAction } from "./NewReadingAction"

type EmptyHomeProps = { isJournalEmpty: boolean }

/** Also shown when the journal has readings but all of them are dormant. */
export function EmptyHome({ isJournalEmpty }: EmptyHomeProps) {
  const { t } = useTranslation()
  const isFirstSyncPending = useIsFirstSyncPending()
  const titleKey = isJournalEmpty ? "home.empty.title" : "home.empty.dormantTitle"
  // After the illustration, the action would be outside a short screen's viewport.
  const isActionFirst = useIsShortScreen()

  return (
    <>
      {isActionFirst && <NewReadingAction />}
      <DormantBanner />
      <EmptyState
        illustration={isJournalEmpty && !isFirstSyncPending && <DecorativeCardFan cardWidth={62} />}
        title={t(isFirstSyncPending ? "sync.awaitingReadings" : titleKey)}
        body={t("home.empty.body")}
        className="gap-4 py-0"
      >
        {!isActionFirst && <NewReadingAction />}
        {isJournalEmpty && <ExistingAccountButton />}
      </EmptyState>
    </>
  )
}
