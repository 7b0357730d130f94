import { act } from "@testing-library/react-native"
import { AppState, type AppStateStatus } from "react-native"

/** Notifies each listener that is still registered with React Native's AppState mock. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  const listeners = calls
    .filter(([type], index) => type === "change" && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener)
  await act(async () => listeners.forEach(listener => listener(state)))
}
