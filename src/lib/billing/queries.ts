import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { useServices } from "@/lib/services"

import { runCheckout, type CheckoutRequest, type CheckoutResult } from "./checkout"
import type { Product } from "./schema"
import { refreshEntitlement } from "./store"

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices()
  return useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts() })
}

export function useCheckout(): UseMutationResult<CheckoutResult, Error, CheckoutRequest> {
  const services = useServices()
  return useMutation({ mutationFn: request => runCheckout(services, request) })
}

export function useRefreshEntitlement(): UseMutationResult<void, Error, void> {
  const services = useServices()
  return useMutation({ mutationFn: () => refreshEntitlement(services) })
}
