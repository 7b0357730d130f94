import { screen, waitFor } from "@testing-library/react-native"
import { v4 as createUuid } from "uuid"

import { putDraft } from "@/lib/records/drafts/storage"
import { putRecords } from "@/lib/records/storage"
import { buildConflictCopy } from "@/lib/records/version"
import { saveSpread } from "@/lib/spreads/storage"
import { buildSpreadFormValues } from "@/lib/spreads/useSpreadForm"
import { EMAIL, listServerQuestions, setUpInMemoryServer, signInAndSync } from "@test/account"
import { editReading, insertReading } from "@test/database"
import { fillField, renderReadingEdit } from "@test/editor"
import { GUEST_SCOPE } from "@test/factories"
import { createTestDevice, pressButton, renderApp } from "@test/renderApp"
import { downloadAccount } from "@test/sync/scenarios"

const server = setUpInMemoryServer()

async function renderConflictCopy() {
  const device = await createTestDevice({ apiUrl: server.url })
  const reading = await insertReading(device.database)
  await signInAndSync(device)
  const tablet = await downloadAccount(server.url, EMAIL)
  await tablet.editReading(reading, { question: "From the tablet" })
  await tablet.runCycle()
  await editReading(
    device.database,
    reading,
    { question: "From the phone" },
    { userId: tablet.session.userId },
  )
  await renderApp(device)
  await pressButton(/Conflict copy/)
}

it("links a conflict copy to the other version", async () => {
  await renderConflictCopy()

  await pressButton("Compare the versions")
  await pressButton("See the other version")

  expect(await screen.findByRole("heading", { name: "From the tablet" })).toBeOnTheScreen()
})

it("shows the differing field of both versions", async () => {
  await renderConflictCopy()
  await screen.findByText(/What differs: Question$/)

  await pressButton("Compare the versions")

  expect(await screen.findByText("From the tablet")).toBeOnTheScreen()
})

it("replaces the source with the copy after Use this version", async () => {
  await renderConflictCopy()

  await pressButton("Use this version")

  await waitFor(() => expect(listServerQuestions(server)).toEqual(["From the phone"]))
  expect(await screen.findByRole("heading", { name: "From the phone" })).toBeOnTheScreen()
})

it("removes the mark from a kept copy", async () => {
  await renderConflictCopy()

  await pressButton("Keep both")

  await waitFor(() => expect(screen.queryByText("Conflict copy")).toBeNull())
  expect(screen.getByRole("heading", { name: "From the phone" })).toBeOnTheScreen()
})

it("deletes only the copy", async () => {
  await renderConflictCopy()

  await pressButton("Delete")
  await screen.findByText(/^The other version stays/)
  await pressButton("Delete copy")

  await waitFor(() => expect(listServerQuestions(server)).toEqual(["From the tablet"]))
})

it("leads from a deleted reading to the copy of the edit that lost", async () => {
  const device = await createTestDevice({ apiUrl: server.url })
  const reading = await insertReading(device.database)
  await signInAndSync(device)
  const tablet = await downloadAccount(server.url, EMAIL)
  await renderReadingEdit(device, /The Star/)
  await fillField("Question", "From the phone")
  tablet.clock.advanceTime(60_000)
  await tablet.deleteReading(reading)
  await tablet.runCycle()

  await pressButton("Save")
  await pressButton("Open the kept copy")

  expect(await screen.findByRole("heading", { name: "From the phone" })).toBeOnTheScreen()
})

it("shows a spread's conflict in its designer", async () => {
  const device = await createTestDevice()
  const content = {
    name: "Seed",
    layout: [{ label: null, x: 0, y: 0, scale: 1, isSideways: false }],
    notes: null,
  }
  const spread = await saveSpread(
    device.database,
    { id: createUuid(), baseVersion: null, content },
    GUEST_SCOPE,
  )
  await putRecords(device.database, [
    { ...buildConflictCopy(spread), content: { ...content, notes: "From the tablet" } },
  ])
  const draft = { id: spread.id, baseVersion: spread, values: buildSpreadFormValues(content) }
  await putDraft(device.database, { ownerId: "guest", recordType: "spread" }, draft)

  await renderApp(device)

  expect(await screen.findByText(/What differs: Notes$/)).toBeOnTheScreen()
})

it("shows why a reading was rejected, and uploads it on Retry", async () => {
  const device = await createTestDevice({ apiUrl: server.url })
  await insertReading(device.database, { question: "Rejected at first" })
  server.switches.isRejecting = true
  await signInAndSync(device)
  server.switches.isRejecting = false
  await renderApp(device)
  await pressButton(/Rejected at first/)
  await screen.findByText(/Your account didn’t accept this/)

  await pressButton("Retry")

  await waitFor(() => expect(listServerQuestions(server)).toEqual(["Rejected at first"]))
})
