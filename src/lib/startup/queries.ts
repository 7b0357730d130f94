import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import type { Database } from "@/lib/database/createDatabase"
import { useServices } from "@/lib/services"

import { loadStoredState } from "./loadStoredState"

export function useStoredState(): UseQueryResult<Database> {
  const services = useServices()
  return useQuery({ queryKey: ["storedState"], queryFn: () => loadStoredState(services) })
}
