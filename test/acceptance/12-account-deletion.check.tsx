import { screen } from "@testing-library/react-native"

import {
  enterSentCode,
  listServerQuestions,
  renderAccount,
  setUpInMemoryServer,
  submitEmail,
} from "@test/account"
import { insertReading } from "@test/database"
import { createTestDevice, pressButton } from "@test/renderApp"

const server = setUpInMemoryServer()

it("signs out on deletion, and a fresh sign-in finds an empty account", async () => {
  const device = await createTestDevice({ apiUrl: server.url })
  await insertReading(device.database, { question: "Before the deletion" })
  await renderAccount(device)
  expect(listServerQuestions(server)).toEqual(["Before the deletion"])

  await pressButton("Delete account")
  await pressButton("Delete my account")
  await screen.findByRole("heading", { name: "Your account has been deleted" })
  await pressButton("Done")
  await pressButton(/, Sign in$/)
  await submitEmail()
  await enterSentCode(server)
  expect(
    await screen.findByRole("checkbox", { name: "1 reading from a deleted account" }),
  ).not.toBeChecked()
  await pressButton("Leave out")
  await screen.findByRole("button", { name: "Backed up, Just now" })
  await pressButton("Back")

  expect(await screen.findByText("Your first page is waiting")).toBeOnTheScreen()
  expect(listServerQuestions(server)).toEqual([])
})
