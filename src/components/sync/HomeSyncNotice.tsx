import { DeletedAccountNotice } from "@/components/account/DeletedAccountNotice"
import { ExpiredSessionNotice } from "@/components/account/ExpiredSessionNotice"
import { SignInOffer } from "@/components/account/SignInOffer"
import { useLatestSession } from "@/lib/auth/store"
import { useServices } from "@/lib/services"

import { FirstSyncNotice } from "./FirstSyncNotice"

export function HomeSyncNotice() {
  const { apiUrl } = useServices()
  const session = useLatestSession()

  if (apiUrl === null) return null
  if (!session) return <SignInOffer />
  if (session.status === "expired") return <ExpiredSessionNotice session={session} />
  if (session.status === "deletionDetected") return <DeletedAccountNotice />
  return session.status === "active" ? <FirstSyncNotice /> : null
}
