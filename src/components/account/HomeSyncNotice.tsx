import { useLatestSession } from "@/lib/account/store"
import { useServices } from "@/lib/services"

import { DeletedAccountNotice } from "./DeletedAccountNotice"
import { ExpiredSessionNotice } from "./ExpiredSessionNotice"
import { HiddenJournalNotice } from "./HiddenJournalNotice"
import { SyncNotice } from "./sync/SyncNotice"

export function HomeSyncNotice() {
  const { apiUrl } = useServices()
  const session = useLatestSession()

  if (apiUrl === null || !session) return null
  if (session.status === "active") return <SyncNotice />
  return (
    <>
      {session.status === "expired" && <ExpiredSessionNotice />}
      {session.status === "deletionDetected" && <DeletedAccountNotice />}
      <HiddenJournalNotice isExpired={session.status === "expired"} />
    </>
  )
}
