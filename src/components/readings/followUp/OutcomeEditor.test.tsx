import { screen, waitFor } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { fillField, listStoredContents } from "@test/editor"
import {
  createTestDevice,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function typeDueOutcome(outcome: string): Promise<void> {
  await insertReading(device.database, { question: "Should I move?", followUpDate: "2027-01-01" })
  await renderApp(device)
  await pressButton("Write it down")
  await fillField("What happened?", outcome)
}

async function submitOutcome(): Promise<void> {
  await pressButton("Save")
  await screen.findByRole("button", { name: "Edit" })
}

it("shows the saved outcome on Reading detail and ends the prompt", async () => {
  await typeDueOutcome("I signed the lease")

  await submitOutcome()

  expect(await screen.findByText("I signed the lease")).toBeOnTheScreen()
  await pressButton("Back")
  await screen.findByText("Latest readings")
  expect(screen.queryByText("What happened?")).toBeNull()
})

it("makes the outcome searchable", async () => {
  await insertReading(device.database, { question: "Unrelated" })
  await typeDueOutcome("I signed the lease")
  await submitOutcome()
  await pressButton("Back")
  await openTab("Journal")
  await screen.findByText("Unrelated")

  await fillField("Search questions, cards and notes", "lease")

  await waitFor(() => expect(screen.queryByText("Unrelated")).toBeNull())
  expect(screen.getByText("I signed the lease")).toBeOnTheScreen()
})

it.each([
  [null, "Write it down", "It went well", "2027-01-08\nIt went well"],
  ["It went well", "Write more", "Even better", "It went well\n\n2027-01-08\nEven better"],
])("changes only the outcome %j from Reading detail", async (outcome, button, text, expected) => {
  const { content } = await insertReading(device.database, {
    question: "Why?",
    type: "three",
    outcome,
  })
  await renderApp(device)
  await pressButton(/Why\?/)
  await pressButton(button)

  await fillField("What happened?", text)
  await submitOutcome()

  expect(await listStoredContents(device)).toEqual([{ ...content, outcome: expected }])
})

it("sets a new follow-up date after a note", async () => {
  await typeDueOutcome("Applied")
  await submitOutcome()

  await pressButton("Look back again")
  await pressRadio(/^In a week/)

  expect(await screen.findByRole("button", { name: "Look back: Fri, Jan 15" })).toBeOnTheScreen()
})

it("restores unsaved text after the process ends", async () => {
  await typeDueOutcome("Half a thought")

  await restartApp(device)

  expect(await screen.findByLabelText("What happened?")).toHaveDisplayValue("Half a thought")
})

it("asks before it discards unsaved text", async () => {
  await typeDueOutcome("Half a thought")

  await pressButton("Close")

  expect(await screen.findByText("Finish this later?")).toBeOnTheScreen()
})

it("keeps the text after a failed save", async () => {
  await typeDueOutcome("Half a thought")
  device.services.sqlStorage.setFailingStatementPattern(/into "records"/)

  await pressButton("Save")

  expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("Half a thought")
})

it("rejects an outcome of 5,001 characters", async () => {
  await typeDueOutcome("a".repeat(5_001))

  await pressButton("Save")

  expect(
    await screen.findByText("This is a little too long. Shorten it to save."),
  ).toBeOnTheScreen()
  expect(await listStoredContents(device)).toMatchObject([{ outcome: null }])
})
