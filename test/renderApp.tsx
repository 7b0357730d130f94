import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native"

import { App } from "@/App"
import { storeEntitlement } from "@/lib/billing/store"
import type { Database } from "@/lib/database/createDatabase"
import { loadSettings, updateSettings } from "@/lib/settings/store"
import { openDatabase } from "@/lib/startup/openDatabase"

import { createTestServices, type TestServices } from "./createTestServices"

// The default is 50 ms, and most queries succeed on their second attempt.
const POLL_OPTIONS = { interval: 10 }

export type TestDevice = { services: TestServices; database: Database }

type TestDeviceOptions = { isOnboarded?: boolean; isPremium?: boolean; apiUrl?: string }

/** A phone with the app installed but not running. Insert records before `renderApp`. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { isOnboarded = true, isPremium = false, apiUrl } = options
  const services = createTestServices({ apiUrl })
  if (isOnboarded) {
    await loadSettings(services.keyValueStorage)
    await updateSettings(services.keyValueStorage, { hasCompletedOnboarding: true })
  }
  if (isPremium) {
    services.billing.setSubscriptionState("active")
    await storeEntitlement(services, await services.billing.getEntitlement())
  }
  return { services, database: await openDatabase(services.openSqlConnection) }
}

/** Starts the whole app on `device` and waits for its first screen. */
export async function renderApp(device: TestDevice): Promise<void> {
  await render(<App services={device.services} />)
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0), POLL_OPTIONS)
}

/** Discards everything in memory, as when the system kills the process, and starts again. */
export async function restartApp(device: TestDevice): Promise<void> {
  await screen.unmount()
  await renderApp(device)
}

/** Sends a `Pressable` the click of a screen reader, because `userEvent.press` takes 130 ms. */
export async function pressElement(role: string | RegExp, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, { name }, POLL_OPTIONS)
  await (element.props.onClick ? fireEvent(element, "click", {}) : userEvent.press(element))
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement("button", name)
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await pressElement("radio", name)
}

export async function openTab(name: string): Promise<void> {
  // React Navigation gives a tab the role "button" on iOS and "tab" on Android.
  await pressElement(/^(button|tab)$/, name)
}
