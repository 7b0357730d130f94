import { useMutation } from "@tanstack/react-query"

import { runMaintenance } from "@/lib/account/maintenance"
import { useDatabase } from "@/lib/records/context"
import { useServices } from "@/lib/services"
import { useOnForeground } from "@/lib/utils/useOnForeground"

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
