import type { Selectable } from "kysely"

import type { ApiSchemas } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import type { SyncCheckpointsTable } from "@/lib/database/types"

type Checkpoint = Omit<Selectable<SyncCheckpointsTable>, "ownerId">

export const INITIAL_CHECKPOINT: Checkpoint = { cursor: 0, epoch: null, completedAt: null }

export async function getCheckpoint(database: Database, ownerId: string): Promise<Checkpoint> {
  const checkpoint = await database
    .selectFrom("syncCheckpoints")
    .select(["cursor", "epoch", "completedAt"])
    .where("ownerId", "=", ownerId)
    .executeTakeFirst()
  return checkpoint ?? INITIAL_CHECKPOINT
}

export async function updateCheckpoint(
  database: Database,
  ownerId: string,
  changes: Partial<Checkpoint>,
): Promise<void> {
  await database
    .insertInto("syncCheckpoints")
    .values({ ownerId, ...changes })
    .onConflict(conflict => conflict.doUpdateSet(changes))
    .execute()
}

/** Does nothing unless the cursor is at `start`: a pull must fetch any change that lies between. */
export async function advanceCursor(
  database: Database,
  ownerId: string,
  { start, end }: ApiSchemas["CursorRange"],
): Promise<void> {
  await database
    .updateTable("syncCheckpoints")
    .set({ cursor: end })
    .where("ownerId", "=", ownerId)
    .where("cursor", "=", start)
    .execute()
}
