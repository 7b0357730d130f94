import { screen } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import { runSyncCycle } from "@/lib/account/sync/cycle"
import { startInMemoryServer, type InMemoryServer } from "@dev/server/startInMemoryServer"

import { fillField } from "./editor"
import { pressButton, renderApp, type TestDevice } from "./renderApp"
import { setUpServer } from "./server/setUpServer"
import { startTestSession } from "./sync/SyncDevice"

export const EMAIL = "reader@example.com"

export function setUpInMemoryServer(): InMemoryServer {
  return setUpServer(startInMemoryServer, "test")
}

/** Signs in and uploads the records of `device` before the app starts. */
export async function signInAndSync({ services, database }: TestDevice): Promise<void> {
  const device = createDevice(services, database)
  await runSyncCycle(device, await startTestSession(device, EMAIL))
}

export async function renderSignIn(device: TestDevice): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton(/, Sign in$/)
}

export async function submitEmail(email = EMAIL): Promise<void> {
  await fillField("Email address", email)
  await pressButton("Email me a code")
}

export async function enterSentCode(server: InMemoryServer, email = EMAIL): Promise<void> {
  await screen.findByLabelText("Six-digit code")
  await fillField("Six-digit code", await server.readSignInCode(email))
}

export async function renderAccount(device: TestDevice): Promise<void> {
  await signInAndSync(device)
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Backed up, Just now")
  await screen.findByRole("button", { name: "Sign out" })
}

export function listServerQuestions(server: InMemoryServer, email = EMAIL): unknown[] {
  return server
    .listRecords(email)
    .flatMap(record => (record.recordType === "reading" && !record.deletedAt ? record : []))
    .map(reading => reading.content?.question)
    .sort()
}
