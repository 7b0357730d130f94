import { useLatestSession } from "@/lib/account/store"
import { useServices } from "@/lib/services"

import { DeletedAccountNotice } from "./DeletedAccountNotice"
import { ExpiredSessionNotice } from "./ExpiredSessionNotice"
import { SignInOffer } from "./SignInOffer"
import { SyncNotice } from "./sync/SyncNotice"

export function HomeSyncNotice() {
  const { apiUrl } = useServices()
  const session = useLatestSession()

  if (apiUrl === null) return null
  if (!session) return <SignInOffer />
  if (session.status === "expired") return <ExpiredSessionNotice session={session} />
  if (session.status === "deletionDetected") return <DeletedAccountNotice />
  return session.status === "active" ? <SyncNotice /> : null
}
