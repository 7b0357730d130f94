import { useQueryClient, useMutation } from "@tanstack/react-query"

import { createDevice } from "@/lib/account/device"
import { runMaintenance } from "@/lib/account/maintenance"
import { recoverDeletedJournals } from "@/lib/account/ownershipUpgrade"
import { useDatabase } from "@/lib/records/context"
import { refreshJournalQueries } from "@/lib/records/queries"
import { useServices } from "@/lib/services"
import { useOnForeground } from "@/lib/utils/useOnForeground"

/** A failure is not shown: nothing is lost, and the next run repeats the work. */
export function useMaintenance(): void {
  const database = useDatabase()
  const services = useServices()
  const queryClient = useQueryClient()
  const { mutate: startMaintenance } = useMutation({
    scope: { id: "maintenance" },
    async mutationFn() {
      const device = createDevice(services, database)
      await runMaintenance(device)
      if (await recoverDeletedJournals(device)) refreshJournalQueries(queryClient)
    },
  })
  useOnForeground(startMaintenance)
}
