import { screen } from "@testing-library/react-native"

import { findLatestDraft } from "@/lib/records/drafts/storage"
import { fillField, openNewReading, renderNewReading } from "@test/editor"
import { pressButton } from "@test/renderApp"

describe("closing", () => {
  it("shows no dialog when a change has been undone", async () => {
    const device = await renderNewReading()
    await fillField("Question", "W")
    await fillField("Question", "")

    await pressButton("Close")

    expect(await screen.findByRole("button", { name: "New reading" })).toBeOnTheScreen()
    expect(await findLatestDraft(device.database, "guest")).toBeNull()
  })

  it("keeps the text after Keep editing", async () => {
    await renderNewReading()
    await fillField("Question", "Keep me")

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(screen.getByLabelText("Question")).toHaveDisplayValue("Keep me")
  })

  it("starts the next reading empty after Discard", async () => {
    await renderNewReading()
    await fillField("Question", "Drop me")

    await pressButton("Close")
    await pressButton("Discard")
    await openNewReading()

    expect(screen.getByLabelText("Question")).toHaveDisplayValue("")
  })
})

it("warns when the draft cannot be written", async () => {
  const device = await renderNewReading()
  device.services.sqlStorage.setFailingStatementPattern(/into "drafts"/)

  await fillField("Question", "Disk full")

  expect(await screen.findByText(/^Your changes aren’t being kept/)).toBeOnTheScreen()
})

it("reports a draft that cannot be discarded", async () => {
  const device = await renderNewReading()
  await fillField("Question", "Drop me")
  await pressButton("Close")
  device.services.sqlStorage.setFailingStatementPattern(/delete from "drafts"/)

  await pressButton("Discard")

  expect(await screen.findByText(/^Those changes couldn’t be discarded/)).toBeOnTheScreen()
})
