import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"

import { connectivity } from "./connectivity"

jest.mock("expo-network")

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("maps the network state %j to %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state)

  expect(await connectivity.isOnline()).toBe(expected)
})

it("reports a lost connection to a subscriber", () => {
  const listener = jest.fn()
  connectivity.subscribe(listener)
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!

  emitState({ isConnected: false })

  expect(listener).toHaveBeenCalledWith(false)
})
