import { useTranslation } from "react-i18next"

import { AccountActions } from "@/components/account/AccountActions"
import { EndedSessionState } from "@/components/account/EndedSessionState"
import { IdentitySection } from "@/components/account/IdentitySection"
import { MergeOfferNotice } from "@/components/account/MergeOfferNotice"
import { RejectedRecordList } from "@/components/account/sync/RejectedRecordList"
import { SyncPanel } from "@/components/account/sync/SyncPanel"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useActiveSession } from "@/lib/account/store"
import type { RootScreenProps } from "@/navigation/routes"

export function AccountScreen({ navigation }: RootScreenProps<"Account">) {
  const { t } = useTranslation()
  const session = useActiveSession()

  return (
    <ScrollScreen
      // Resets the scroll position when the session ends.
      key={session?.id}
      className="gap-5"
      header={<ScreenHeader title={t("account.title")} onBack={navigation.goBack} />}
    >
      {session ? (
        <>
          <SyncPanel />
          <RejectedRecordList />
          <MergeOfferNotice />
          <IdentitySection session={session} />
          <AccountActions session={session} />
        </>
      ) : (
        <EndedSessionState onDone={navigation.goBack} />
      )}
    </ScrollScreen>
  )
}
