import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"

import { connectivity } from "./connectivity"

jest.mock("expo-network")

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("maps the network state %j to %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state)

  expect(await connectivity.isOnline()).toBe(expected)
})

it("reports each change of the connection once", () => {
  const listener = jest.fn()
  connectivity.subscribe(listener)
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!

  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected })

  expect(listener.mock.calls).toEqual([[true], [false], [true]])
})
