import { create } from "zustand"

import type { SqlConnection } from "@/lib/database/createDatabase"

/** "blocked" means that another tab has the database open. */
type WorkerStatus = "starting" | "blocked" | "failed" | "ready"

type SqliteWorker = {
  openConnection(): Promise<SqlConnection>
  deleteDatabase(): Promise<void>
}

export const useSqliteWorkerStatus = create<WorkerStatus>(() => "starting")

/** Runs SQLite as WebAssembly, because the web build of expo-sqlite lacks FTS5. */
export async function startSqliteWorker(): Promise<SqliteWorker> {
  // Metro would try to bundle the script of a plain `new Worker`.
  const worker = new globalThis.Worker("/sqlite-worker.mjs", { type: "module" })
  worker.onerror = () => useSqliteWorkerStatus.setState("failed")
  await new Promise<void>(resolve => {
    worker.onmessage = ({ data: status }: MessageEvent<WorkerStatus>) => {
      useSqliteWorkerStatus.setState(status)
      if (status === "ready") resolve()
    }
  })

  return {
    openConnection: async () => ({
      executeQuery: (statement, parameters) =>
        sendCommand(worker, { command: "executeQuery", statement, parameters }),
      // All connections share the worker's, which closes with the tab.
      close: async () => {},
    }),
    async deleteDatabase() {
      await sendCommand(worker, { command: "deleteDatabase" })
    },
  }
}

function sendCommand(worker: Worker, message: object): Promise<unknown[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = ({ data }) => {
      port1.close()
      if (data.error) reject(new Error(data.error))
      else resolve(data.rows)
    }
    worker.postMessage(message, [port2])
  })
}
