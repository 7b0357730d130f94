import { act, fireEvent, screen } from "@testing-library/react-native"

import { createDevice } from "@/lib/account/device"
import { signOut } from "@/lib/account/session"
import {
  EMAIL,
  enterSentCode,
  listServerQuestions,
  renderSignIn,
  setUpInMemoryServer,
  submitEmail,
} from "@test/account"
import { insertReading } from "@test/database"
import { fillField } from "@test/editor"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"
import { startTestSession } from "@test/sync/SyncDevice"

const WRONG_CODE = "000000"

const server = setUpInMemoryServer()
let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice({ apiUrl: server.url })
})

const findSyncedRow = () => screen.findByRole("button", { name: "Backed up, Just now" })

async function renderCodeStep() {
  await renderSignIn(device)
  await submitEmail()
  await screen.findByLabelText("Six-digit code")
}

it("shows the accounts-unavailable row in a build without a server", async () => {
  await renderApp(await createTestDevice())
  await pressButton("Settings")

  expect(await screen.findByText("Accounts are not available")).toBeOnTheScreen()
})

it("opens from the empty Home of a new phone", async () => {
  await renderApp(device)

  await pressButton("I already have an account")

  expect(await screen.findByLabelText("Email address")).toBeOnTheScreen()
})

it.each([
  ["a malformed address", "reader@", {}, /doesn’t look like an email address/],
  ["a rate limit", EMAIL, { isRejecting: true }, /try again in 12 minutes/],
  ["no connection", EMAIL, { isOffline: true }, /can’t connect right now/],
])("explains %s beside the address", async (_cause, email, switches, expectedMessage) => {
  Object.assign(server.switches, switches)
  await renderSignIn(device)

  await submitEmail(email)

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage)
})

it("accepts a pasted address and code with stray spaces", async () => {
  await renderSignIn(device)
  await submitEmail(" Reader@Example.com ")
  await screen.findByText(EMAIL)
  const code = await server.readSignInCode(EMAIL)

  await fillField("Six-digit code", ` ${code.slice(0, 3)} ${code.slice(3)}\n`)

  expect(await findSyncedRow()).toBeOnTheScreen()
})

it("asks for a new code after five wrong ones", async () => {
  await renderCodeStep()
  for (let attempt = 0; attempt < 5; attempt++) {
    await fillField("Six-digit code", WRONG_CODE)
    await screen.findByText(/That code isn’t right/)
  }

  await enterSentCode(server)

  expect(await screen.findByText(/too many tries/)).toBeOnTheScreen()
})

it("sends another code once the countdown has ended", async () => {
  await renderCodeStep()

  await act(async () => device.services.clock.advanceTime(30_000))
  await pressButton("Send a new code")

  expect(await screen.findByText("Send a new code in 30 seconds")).toBeOnTheScreen()
})

it("offers to replace an expired code without a countdown", async () => {
  await renderCodeStep()
  server.expireSignInCodes()

  await enterSentCode(server)
  await screen.findByText(/That code has expired/)

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled()
})

it("replaces a code that a lost response has used up", async () => {
  await renderCodeStep()
  server.switches.isDroppingResponses = true
  await enterSentCode(server)
  await screen.findByText(/can’t connect right now/)
  server.switches.isDroppingResponses = false

  await pressButton("Retry")
  await screen.findByText(/That was the right code, but it’s been used/)
  await pressButton("Send a new code")
  await screen.findByText("Send a new code in 30 seconds")
  await enterSentCode(server)

  expect(await findSyncedRow()).toBeOnTheScreen()
})

it("accepts the mailed code after the response to its request was lost", async () => {
  await renderSignIn(device)
  server.switches.isDroppingResponses = true
  await submitEmail()

  await pressButton("I already have a code")
  server.switches.isDroppingResponses = false
  await enterSentCode(server)

  expect(await findSyncedRow()).toBeOnTheScreen()
})

it("keeps the code when the connection fails", async () => {
  await renderCodeStep()
  server.switches.isOffline = true
  await enterSentCode(server)
  await screen.findByText(/can’t connect right now/)

  server.switches.isOffline = false
  await pressButton("Retry")

  expect(await findSyncedRow()).toBeOnTheScreen()
})

async function openMergeDialog() {
  const accountDevice = createDevice(device.services, device.database)
  await signOut(accountDevice, await startTestSession(accountDevice, EMAIL), {
    shouldRemoveJournal: false,
  })
  await insertReading(device.database, { question: "Written while signed out" })
  await renderSignIn(device)
  await pressButton("Continue with Google")
  await screen.findByRole("heading", { name: "Add 1 reading written while signed out?" })
}

it("ignores a request to close the merge dialog without an answer", async () => {
  await openMergeDialog()
  const [overlay] = screen.container.queryAll(({ props }) => "onAccessibilityEscape" in props)

  await fireEvent(overlay!, "accessibilityEscape")
  await pressButton("Add to my account")
  await findSyncedRow()

  expect(listServerQuestions(server)).toEqual(["Written while signed out"])
})

it.each([
  ["Add to my account", ["Written while signed out"]],
  ["Leave out", []],
])("asks at a later sign-in, and follows %s", async (answer, expectedQuestions) => {
  await openMergeDialog()

  await pressButton(answer)
  await pressButton("Backed up, Just now")
  await pressButton("Sync now")
  await screen.findByRole("button", { name: "Sync now", busy: false })

  expect(listServerQuestions(server)).toEqual(expectedQuestions)
})

it("shows the account's address after a sign-in with Google", async () => {
  await renderSignIn(device)

  await pressButton("Continue with Google")
  await pressButton("Backed up, Just now")

  expect(await screen.findByText("reader@example.com")).toBeOnTheScreen()
})

it("tells an Apple user where to revoke the app after deleting the account", async () => {
  await renderSignIn(device)
  await pressButton("Continue with Apple")
  await pressButton("Backed up, Just now")

  await pressButton("Delete account")
  await pressButton("Delete my account")

  expect(await screen.findByText(/open your Apple Account in system settings/)).toBeOnTheScreen()
})
