import { changeAppState } from "@test/appState"

import { systemClock } from "./systemClock"

it.each([
  ["active", 1],
  ["background", 0],
] as const)("on the app state %s calls the listener %d times", async (appState, expected) => {
  const listener = jest.fn()
  systemClock.subscribe(listener)

  await changeAppState(appState)

  expect(listener).toHaveBeenCalledTimes(expected)
})

it("does not call a listener that has unsubscribed", async () => {
  const listener = jest.fn()
  const unsubscribe = systemClock.subscribe(listener)
  unsubscribe()

  await changeAppState("active")

  expect(listener).not.toHaveBeenCalled()
})
