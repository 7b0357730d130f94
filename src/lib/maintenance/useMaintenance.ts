import { useMutation } from "@tanstack/react-query"

import { useDatabase } from "@/lib/journal/context"
import { useServices } from "@/lib/services"
import { useOnForeground } from "@/lib/startup/useOnForeground"

import { runMaintenance } from "./runMaintenance"

/** A failure is not shown: nothing is lost, and the next run repeats the work. */
export function useMaintenance(): void {
  const database = useDatabase()
  const { photoFiles, clock } = useServices()
  const { mutate: startMaintenance } = useMutation({
    scope: { id: "maintenance" },
    mutationFn: () => runMaintenance({ database, photoFiles, clock }),
  })
  useOnForeground(startMaintenance)
}
