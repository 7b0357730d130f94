import { createContext, use } from "react"

import type { Database } from "@/lib/database/createDatabase"

export const DatabaseContext = createContext<Database | null>(null)

export function useDatabase(): Database {
  const database = use(DatabaseContext)
  if (!database) throw new Error("useDatabase was called outside DatabaseContext")
  return database
}
