import { QueryClientProvider } from "@tanstack/react-query"
import { act, renderHook, screen, waitFor } from "@testing-library/react-native"

import { JournalProvider } from "@/components/startup/JournalProvider"
import { useJournalQuery } from "@/lib/records/queries"
import { ServicesContext } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/queries"
import { insertReading } from "@test/database"
import { subtractDaysFromNow } from "@test/factories"
import { createTestDevice, openTab, renderApp } from "@test/renderApp"

import { useTimeBoundaryRefresh } from "./useTimeBoundaryRefresh"

function useQueriedDayOfMonth() {
  useTimeBoundaryRefresh()
  return useJournalQuery(["dayOfMonth"], async (_database, scope) => scope.now.getDate()).data
}

it("updates the quota badge when a slot reopens", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, {}, { now: new Date("2026-12-09T09:00:00.001Z") })
  await renderApp(device)
  await screen.findByText("4 of 5 readings left, renews on Jan 8")

  await act(async () => device.services.clock.advanceTime(1))

  expect(await screen.findByText("5 of 5 readings left")).toBeOnTheScreen()
})

it("updates the Journal when a reading becomes dormant", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { occurredAt: subtractDaysFromNow(30) })
  await renderApp(device)
  await openTab("Journal")
  await screen.findByRole("button", { name: /The Star/ })

  await act(async () => device.services.clock.advanceTime(1))

  expect(await screen.findByText("1 older reading is resting")).toBeOnTheScreen()
})

it("updates the Journal when the clock is set back", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { occurredAt: "2026-12-09T08:59:00Z" })
  await renderApp(device)
  await openTab("Journal")
  await screen.findByText("1 older reading is resting")

  await act(async () => device.services.clock.advanceTime(-60_000))

  expect(await screen.findByRole("button", { name: /The Star/ })).toBeOnTheScreen()
})

it("runs the journal queries again at midnight", async () => {
  const { services, database } = await createTestDevice()
  const queryClient = createQueryClient(services.logger)
  const { result } = await renderHook(useQueriedDayOfMonth, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <JournalProvider database={database}>{children}</JournalProvider>
        </QueryClientProvider>
      </ServicesContext>
    ),
  })
  await waitFor(() => expect(result.current).toBe(8))

  await act(async () => services.clock.setTime(new Date(2027, 0, 9)))

  await waitFor(() => expect(result.current).toBe(9))
})
