import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useServices, type Product } from "@/lib/services"
import { useOnIntervalExit } from "@/lib/time/useOnIntervalExit"
import { useOnForeground } from "@/lib/utils/useOnForeground"

import { runCheckout, type CheckoutRequest, type CheckoutResult } from "./checkout"
import { refreshEntitlement, useEntitlementStore } from "./store"
import { applyStoreTimeout } from "./storeTimeout"

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices()
  return useQuery({
    queryKey: ["products"],
    queryFn: () => applyStoreTimeout(billing.getProducts()),
  })
}

export function useCheckout(): UseMutationResult<CheckoutResult, Error, CheckoutRequest> {
  const services = useServices()
  return useMutation({ mutationFn: request => runCheckout(services, request) })
}

export function useRefreshEntitlement(): UseMutationResult<void, Error, void> {
  const services = useServices()
  return useMutation({ mutationFn: () => refreshEntitlement(services) })
}

export function useEntitlementMonitor(): void {
  const statusInterval = useEntitlementStore(state => state.statusInterval)
  const { mutate: refreshEntitlement } = useRefreshEntitlement()
  useOnForeground(refreshEntitlement)
  useOnIntervalExit(statusInterval, refreshEntitlement)
}
