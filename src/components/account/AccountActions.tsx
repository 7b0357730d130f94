import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import type { SessionEndAction } from "@/lib/account/queries"
import type { Session } from "@/lib/account/schema"
import { LogOut, UserRoundX } from "@/lib/theme/icons"

import { EndSessionDialog } from "./EndSessionDialog"

type AccountActionsProps = { session: Session }

export function AccountActions({ session }: AccountActionsProps) {
  const { t } = useTranslation()
  const [action, setAction] = useState<SessionEndAction | null>(null)

  return (
    <>
      <ListSection>
        <ListRow
          icon={LogOut}
          label={t("account.signOut.action")}
          hasChevron={false}
          onPress={() => setAction("signOut")}
        />
        <ListRow
          icon={UserRoundX}
          tone="danger"
          label={t("account.deleteAccount.action")}
          hasChevron={false}
          onPress={() => setAction("deleteAccount")}
        />
      </ListSection>
      {action && (
        <EndSessionDialog action={action} session={session} onClose={() => setAction(null)} />
      )}
    </>
  )
}
