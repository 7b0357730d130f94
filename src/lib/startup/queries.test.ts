import { QueryObserver, MutationObserver } from "@tanstack/react-query"

import { createTestServices } from "@test/createTestServices"

import { createQueryClient } from "./queries"

async function logFailedMutation(error: unknown): Promise<string> {
  const { logger } = createTestServices()
  const options = { mutationFn: () => Promise.reject(error) }
  await new MutationObserver(createQueryClient(logger), options).mutate().catch(() => {})
  return logger.readLog()
}

it("logs a failed query without its key or message", async () => {
  const { logger } = createTestServices()

  await createQueryClient(logger).prefetchQuery({
    queryKey: ["search", "Marguerite"],
    queryFn: () => Promise.reject(Object.assign(new RangeError("Marguerite"), { stack: "" })),
  })

  expect(logger.readLog()).toBe("2027-01-08T09:00:00.000Z x1 query RangeError\n")
})

it("logs a failed mutation", async () => {
  expect(await logFailedMutation(new RangeError())).toContain("x1 mutation RangeError")
})

it("does not log a cancelled task", async () => {
  expect(await logFailedMutation(AbortSignal.abort().reason)).toBe("")
})

it("does not repeat a failed query when the window regains focus", async () => {
  const queryClient = createQueryClient(createTestServices().logger)
  const queryFn = jest.fn(() => Promise.reject(new RangeError()))
  const observer = new QueryObserver(queryClient, { queryKey: ["products"], queryFn })
  const unsubscribe = observer.subscribe(() => {})
  await observer.refetch()

  queryClient.getQueryCache().onFocus()

  expect(queryFn).toHaveBeenCalledTimes(1)
  unsubscribe()
})
