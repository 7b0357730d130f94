import type { Entitlement } from "@/lib/services"
import { createTestServices } from "@test/createTestServices"

import { loadEntitlement, refreshEntitlement, storeEntitlement, useEntitlementStore } from "./store"

it("keeps the cached status when a read fails", async () => {
  const services = createTestServices()
  await storeEntitlement(services, await services.billing.purchase("yearly"))
  services.billing.setFailure("unavailable")

  await expect(refreshEntitlement(services)).rejects.toMatchObject({ code: "unavailable" })

  expect(useEntitlementStore.getState().status).toBe("trial")
})

it("discards a read that started before a purchase", async () => {
  const services = createTestServices()
  await loadEntitlement(services)
  const previousEntitlement = await services.billing.getEntitlement()
  const read = Promise.withResolvers<Entitlement>()
  const billing = { ...services.billing, getEntitlement: () => read.promise }

  const refresh = refreshEntitlement({ ...services, billing })
  await storeEntitlement(services, await billing.purchase("yearly"))
  read.resolve(previousEntitlement)
  await refresh

  expect(useEntitlementStore.getState().status).toBe("trial")
})
