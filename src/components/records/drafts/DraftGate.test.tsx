import { act, screen } from "@testing-library/react-native"
import { v4 as createUuid } from "uuid"

import type { Session } from "@/lib/account/schema"
import { putSession } from "@/lib/account/storage"
import { loadSession } from "@/lib/account/store"
import { convertToFormValues } from "@/lib/editor/formValues"
import { i18n } from "@/lib/i18n/i18n"
import { findReading } from "@/lib/readings/storage"
import { findDraft, putDraft } from "@/lib/records/drafts/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import { editReading, insertReading } from "@test/database"
import {
  enterCards,
  fillField,
  renderNewReading,
  renderReadingEdit,
  submitReading,
  typeInterpretation,
} from "@test/editor"
import { buildReadingContent, GUEST_SCOPE } from "@test/factories"
import {
  createTestDevice,
  pressButton,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

const GUEST_KEY = { ownerId: "guest", recordType: "reading" } as const
const MISSING_TITLE = "This is no longer in your journal"

function insertDraft(device: TestDevice, ownerId: string): Promise<void> {
  const values = convertToFormValues(buildReadingContent({ question: "Unfinished" }), i18n.t)
  return putDraft(
    device.database,
    { ...GUEST_KEY, ownerId },
    { id: createUuid(), baseVersion: null, values },
  )
}

describe("after the process is killed", () => {
  it("reopens the editor with everything that was entered", async () => {
    const device = await renderNewReading()
    await fillField("Question", "Still here?")
    await enterCards("XVI rx")
    await typeInterpretation("<p>Every <i>word</i></p>")

    await restartApp(device)

    expect(await screen.findByLabelText("Interpretation")).toHaveProp(
      "defaultValue",
      "<html><p>Every <i>word</i></p></html>",
    )
    expect(await submitReading(device)).toMatchObject({
      question: "Still here?",
      cards: [{ name: "The Tower", reversed: true }],
    })
  })

  it("saves an edit against the version that it was opened from", async () => {
    const device = await createTestDevice()
    const reading = await insertReading(device.database, { question: "Opened" })
    await renderReadingEdit(device, /Opened/)
    await fillField("Question", "Edited here")
    await editReading(device.database, reading, { question: "Pulled from another device" })

    await restartApp(device)
    await submitReading(device)

    expect(await findReading(device.database, reading.id, GUEST_SCOPE)).toMatchObject({
      ancestorMutationIds: [reading.mutationId],
      content: { question: "Edited here" },
    })
  })

  it("still saves an edit of a reading that was deleted meanwhile", async () => {
    const device = await createTestDevice()
    const reading = await insertReading(device.database)
    await renderReadingEdit(device, /The Star/)
    await fillField("Question", "Edited here")
    await deleteRecord(device.database, reading, GUEST_SCOPE)

    await restartApp(device)

    expect((await submitReading(device)).question).toBe("Edited here")
  })
})

describe("opening a reading that was deleted after its screen rendered", () => {
  async function renderMissingReading(): Promise<void> {
    const device = await createTestDevice()
    const reading = await insertReading(device.database)
    await renderApp(device)
    await pressButton(/The Star/)
    await screen.findByRole("button", { name: "Edit" })
    await deleteRecord(device.database, reading, GUEST_SCOPE)
    await pressButton("Edit")
  }

  it("shows the missing-record state", async () => {
    await renderMissingReading()

    expect(await screen.findByRole("heading", { name: MISSING_TITLE })).toBeOnTheScreen()
  })

  it("leaves the editor on Back", async () => {
    await renderMissingReading()
    await screen.findByText(MISSING_TITLE)

    await pressButton("Back")

    expect(screen.queryByText(MISSING_TITLE)).toBeNull()
  })
})

it("deletes the draft when the reading is saved", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")

  await submitReading(device)

  expect(await findDraft(device.database, GUEST_KEY)).toBeNull()
})

it("does not show another owner's draft", async () => {
  const device = await createTestDevice()
  await insertDraft(device, createUuid())

  await renderNewReading(device)

  expect(screen.getByLabelText("Question")).toHaveDisplayValue("")
})

it("keeps the open editor's text when the sign-in expires", async () => {
  const device = await createTestDevice()
  const { database, services } = device
  const session: Session = {
    id: createUuid(),
    userId: createUuid(),
    method: "email",
    email: "wren@example.com",
    status: "active",
  }
  await putSession(database, session)
  await renderNewReading(device)
  await fillField("Question", "Half written")

  await putSession(database, { ...session, status: "expired" })
  await act(() => loadSession({ ...services, database }))

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("Half written")
})
