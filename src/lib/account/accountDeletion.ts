import { requestAccountDeletion } from "@/lib/api/authRoutes"

import { createAuthorizedClient } from "./authorizedClient"
import type { Device } from "./device"
import type { Session } from "./schema"
import { endSession, type SignOutOptions } from "./session"
import { findSessionStatus } from "./storage"

/** Applies `options` only once the server has confirmed that the account is deleted. */
export async function deleteAccount(
  device: Device,
  session: Session,
  options: SignOutOptions,
): Promise<void> {
  try {
    await requestAccountDeletion(createAuthorizedClient(device, session))
  } catch (error) {
    // An earlier request, whose response was lost, may have deleted the account.
    if ((await findSessionStatus(device.database, session.id)) !== "deletionDetected") throw error
  }
  await acknowledgeDeletion(device, session, options)
}

/** Does nothing if the user has already answered for `session`, as before a late response. */
export async function acknowledgeDeletion(
  device: Device,
  session: Session,
  options: SignOutOptions,
): Promise<void> {
  const status = await findSessionStatus(device.database, session.id)
  if (status !== "active" && status !== "deletionDetected") return
  await endSession(device, { ...session, status: "accountDeleted" }, options)
}
