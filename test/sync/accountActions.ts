import { deleteAccount } from "@/lib/account/accountDeletion"
import { listMergeOffers, type MergeOffer } from "@/lib/account/guestMerge"
import { invalidateSession } from "@/lib/account/session"
import { loadSession } from "@/lib/account/store"
import { findProfile } from "@/lib/profile/storage"
import { updateProfile } from "@/lib/profile/store"
import { getOwnerId } from "@/lib/records/scope"

import type { SyncDevice } from "./SyncDevice"

export function expireSession(device: SyncDevice): Promise<void> {
  return invalidateSession(device, device.session, "expired")
}

export function deleteAccountOnly(device: SyncDevice): Promise<void> {
  return deleteAccount(device, device.session, { shouldRemoveJournal: false })
}

export function listOffers({ database, session }: SyncDevice): Promise<MergeOffer[]> {
  return listMergeOffers(database, session.userId)
}

export async function setPenName(device: SyncDevice, penName: string): Promise<void> {
  await loadSession(device)
  await updateProfile(device, { penName })
}

export async function getPenName(device: SyncDevice): Promise<string | undefined> {
  await loadSession(device)
  const ownerId = getOwnerId(await device.getScope())
  return (await findProfile(device.keyValueStorage, ownerId))?.content.penName
}
