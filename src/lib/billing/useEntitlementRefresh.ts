import { useMutation } from "@tanstack/react-query"

import { useServices } from "@/lib/services"
import { useOnForeground } from "@/lib/startup/useOnForeground"

import { storeEntitlement } from "./store"

/** A failed read leaves the cached entitlement in force until it expires. */
export function useEntitlementRefresh(): void {
  const services = useServices()
  const { mutate: refreshEntitlement } = useMutation({
    mutationFn: async () => storeEntitlement(services, await services.billing.getEntitlement()),
  })
  useOnForeground(refreshEntitlement)
}
