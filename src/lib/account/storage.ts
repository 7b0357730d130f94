import { ApiError } from "@/lib/api/ApiError"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import type { SessionFlag } from "@/lib/database/types"

import type { Session } from "./schema"

/** Returns null if no one has signed in on this device. */
export async function findSession(database: Database): Promise<Session | null> {
  return (await database.selectFrom("session").selectAll().executeTakeFirst()) ?? null
}

/** Returns null if a later sign-in has replaced the session. */
export async function findSessionStatus(
  database: Database,
  sessionId: string,
): Promise<Session["status"] | null> {
  const session = await findSession(database)
  return session?.id === sessionId ? session.status : null
}

/** Also clears the session flags. */
export async function putSession(database: Database, session: Session): Promise<void> {
  await runInTransaction(database, async transaction => {
    await transaction.deleteFrom("sessionFlags").execute()
    await transaction.deleteFrom("session").execute()
    await transaction.insertInto("session").values(session).execute()
  })
}

export async function hasSessionFlag(database: Database, name: SessionFlag): Promise<boolean> {
  const rows = await database.selectFrom("sessionFlags").selectAll().execute()
  return rows.some(row => row.name === name)
}

export async function setSessionFlag(
  database: Database,
  name: SessionFlag,
  isSet: boolean,
): Promise<void> {
  if (isSet) await database.replaceInto("sessionFlags").values({ name }).execute()
  else await database.deleteFrom("sessionFlags").where("name", "=", name).execute()
}

/** Rejects with "session_ended" unless `session` is active, so that a late response writes nothing. */
export function runInSessionTransaction<Result>(
  { database, session }: { database: Database; session: Session },
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async transaction => {
    const status = await findSessionStatus(transaction, session.id)
    if (status !== "active") throw new ApiError("session_ended")
    return callback(transaction)
  })
}
