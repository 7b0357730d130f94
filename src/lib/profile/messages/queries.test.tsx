import { QueryClientProvider } from "@tanstack/react-query"
import { act, renderHook, waitFor } from "@testing-library/react-native"

import { i18n } from "@/lib/i18n/i18n"
import { createQueryClient } from "@/lib/startup/queries"
import { createTestServices } from "@test/createTestServices"

import { useDailyMessage } from "./queries"
import type { MessageRecipient } from "./selection"

const PROFILE: MessageRecipient = {
  id: "6f1c2b9e-4d3a-4c58-9b7e-2a1d0c9f8e71",
  archetype: "healer",
}
const JANUARY_8_TEXT = "Verdicts reached at three in the morning can be appealed after breakfast."

async function renderDailyMessage(initialDate: string) {
  const queryClient = createQueryClient(createTestServices().logger)
  const hook = await renderHook((localDate: string) => useDailyMessage(PROFILE, localDate), {
    initialProps: initialDate,
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  })
  await waitFor(() => expect(hook.result.current).toBeDefined())
  return hook
}

beforeEach(() => i18n.changeLanguage("en"))

it("returns the same text after a restart on the same day", async () => {
  const first = await renderDailyMessage("2027-01-08")
  const second = await renderDailyMessage("2027-01-08")

  expect([first.result.current, second.result.current]).toEqual([JANUARY_8_TEXT, JANUARY_8_TEXT])
})

it("returns another text when localDate advances", async () => {
  const { result, rerender } = await renderDailyMessage("2027-01-08")

  await rerender("2027-01-09")

  await waitFor(() => expect(result.current).toMatch(/^Open an old entry\./))
})

it("translates the message when the language changes", async () => {
  const { result } = await renderDailyMessage("2027-01-08")

  await act(() => i18n.changeLanguage("de"))

  await waitFor(() => expect(result.current).toMatch(/^Gegen Urteile von drei Uhr nachts/))
})
