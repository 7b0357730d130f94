import { NIL as NIL_UUID, v5 as createNameUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"

import type { VerifiedIdentity } from "./schema"

// An account that a server restore has lost returns with a new user id. Its identities connect it
// to its journal. They are hashed, so that no address stays readable after a sign-out.

export function hashIdentities({
  method,
  email,
  idToken,
}: Omit<VerifiedIdentity, "tokens">): string[] {
  const subject = idToken && parseSubject(idToken)
  const names = [email && `email:${email.toLowerCase()}`, subject && `${method}:${subject}`]
  return names.flatMap(name => (name ? createNameUuid(name, NIL_UUID) : []))
}

export async function putIdentityHashes(
  database: Database,
  ownerId: string,
  identityHashes: string[],
): Promise<void> {
  for (const identityHash of identityHashes) {
    await database.replaceInto("accountIdentities").values({ ownerId, identityHash }).execute()
  }
}

/** The other user ids that had a stored identity of `userId`, or one of `identityHashes`. */
export async function listPreviousUserIds(
  database: Database,
  userId: string,
  identityHashes: string[],
): Promise<string[]> {
  const identities = database.selectFrom("accountIdentities")
  const storedHashes = identities.select("identityHash").where("ownerId", "=", userId)
  const rows = await identities
    .select("ownerId")
    .distinct()
    .where("ownerId", "!=", userId)
    .where(({ eb }) =>
      eb("identityHash", "in", identityHashes).or("identityHash", "in", storedHashes),
    )
    .execute()
  return rows.map(row => row.ownerId)
}

/** The `sub` claim, or null if `idToken` is not a JWT. The server verifies the signature. */
function parseSubject(idToken: string): string | null {
  const payload = idToken.split(".")[1] ?? ""
  try {
    return JSON.parse(atob(payload.replaceAll("-", "+").replaceAll("_", "/"))).sub ?? null
  } catch {
    return null
  }
}
