import { act, fireEvent, screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import {
  enterCards,
  fillField,
  listStoredContents,
  renderNewReading,
  renderReadingEdit,
  submitReading,
  typeInterpretation,
} from "@test/editor"
import { buildCard, buildPhoto } from "@test/factories"
import { createTestDevice, pressButton, type TestDevice } from "@test/renderApp"

// The form focuses an invalid interpretation through a native command, which Jest cannot dispatch.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererProxy"),
  dispatchCommand: jest.fn(),
}))

const EMPTY_MESSAGE = "Add a card or write an interpretation to save."
const TOO_LONG_MESSAGE = "This is a little too long. Shorten it to save."
const QUOTA_MESSAGE = "No free readings left for now"

describe("saving", () => {
  it("stores the text fields of a new reading", async () => {
    const device = await renderNewReading()
    await fillField("Question", " Stay or go? ")
    await typeInterpretation("<p>It is <b>time</b>.</p>\n<ul>\n<li>Pack</li>\n</ul>")
    await pressButton("Notes")
    await fillField("Notes", "By candlelight")

    expect(await submitReading(device)).toMatchObject({
      question: "Stay or go?",
      interpretation: "<p>It is <b>time</b>.</p><ul><li>Pack</li></ul>",
      notes: "By candlelight",
      cards: [],
    })
  })

  it("replaces the editor with the new reading's detail", async () => {
    const device = await renderNewReading()
    await enterCards("The Sun")
    await submitReading(device)

    await pressButton("Back")

    expect(await screen.findByRole("button", { name: "New reading" })).toBeOnTheScreen()
  })

  it("changes only the edited field of an existing reading", async () => {
    const device = await createTestDevice()
    const { content } = await insertReading(device.database, {
      question: "Before",
      type: "three",
      deckNameText: "Borrowed deck",
      interpretation: "<p><u>Wait</u></p>",
      notes: "Rain",
      followUpDate: "2027-03-01",
      outcome: "I waited",
      cards: [buildCard({ order: 2, position: "Advice", reversed: true })],
      photos: [buildPhoto()],
    })
    await renderReadingEdit(device, /Before/)

    await fillField("Question", "After")

    expect(await submitReading(device)).toEqual({ ...content, question: "After" })
  })

  it("lets an existing outcome be edited", async () => {
    const device = await createTestDevice()
    await insertReading(device.database, { outcome: "Nothing yet" })
    await renderReadingEdit(device, /The Star/)

    await fillField("What happened", "She wrote back")

    expect((await submitReading(device)).outcome).toBe("She wrote back")
  })

  it("writes one reading when Save is tapped twice", async () => {
    const device = await renderNewReading()
    await enterCards("The Sun")
    const saveButton = screen.getByRole("button", { name: "Save" })

    // Inside one act() nothing renders between the two presses.
    await act(async () => {
      await fireEvent.press(saveButton)
      await fireEvent.press(saveButton)
    })
    await screen.findByRole("button", { name: "Edit" })

    expect(await listStoredContents(device)).toHaveLength(1)
  })

  it("keeps the form after a failed save, so that Save can be repeated", async () => {
    const device = await renderNewReading()
    await typeInterpretation("<p>Do not lose this</p>")
    device.services.sqlStorage.setFailingStatementPattern(/into "records"/)
    await pressButton("Save")
    await screen.findByText(/^That couldn’t be saved/)

    device.services.sqlStorage.setFailingStatementPattern(null)

    expect((await submitReading(device)).interpretation).toBe("<p>Do not lose this</p>")
  })
})

describe("validation", () => {
  it("treats markup without visible text as no interpretation", async () => {
    await renderNewReading()
    await typeInterpretation("<ul><li><b> </b></li></ul><br>")

    await pressButton("Save")

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen()
  })

  it.each([
    ["a card", () => enterCards("The Sun")],
    ["an interpretation", () => typeInterpretation("<p>Yes</p>")],
  ])("clears the error for an empty reading once it has %s", async (_name, addContent) => {
    await renderNewReading()
    await pressButton("Save")
    await screen.findByText(EMPTY_MESSAGE)

    await addContent()

    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull()
  })

  it.each([
    ["question", () => fillField("Question", "🌙".repeat(501)), "501 / 500"],
    [
      "interpretation",
      () => typeInterpretation(`<p><b>${"a".repeat(10_001)}</b></p>`),
      "10001 / 10000",
    ],
  ])("counts an overlong %s and blocks Save", async (_name, enterText, expectedCount) => {
    const device = await renderNewReading()
    await enterCards("The Sun")
    await enterText()

    await pressButton("Save")

    expect(await screen.findByText(TOO_LONG_MESSAGE)).toBeOnTheScreen()
    expect(screen.getByText(expectedCount)).toBeOnTheScreen()
    expect(await listStoredContents(device)).toEqual([])
  })

  it("names an overlong interpretation in the fixed header", async () => {
    await renderNewReading()
    await typeInterpretation(`<p>${"a".repeat(10_001)}</p>`)

    await pressButton("Save")

    expect(await screen.findByText(`Interpretation · ${TOO_LONG_MESSAGE}`)).toBeOnTheScreen()
  })
})

describe("with no quota left", () => {
  async function createDeviceWithoutQuota(): Promise<TestDevice> {
    const device = await createTestDevice()
    for (let index = 0; index < 5; index++)
      await insertReading(device.database, { question: `Draw ${index}` })
    return device
  }

  it("shows the quota notice on opening", async () => {
    await renderNewReading(await createDeviceWithoutQuota())

    expect(await screen.findByText(QUOTA_MESSAGE)).toBeOnTheScreen()
  })

  it("saves the kept draft after a purchase", async () => {
    const device = await renderNewReading(await createDeviceWithoutQuota())
    await typeInterpretation("<p>The sixth</p>")
    await pressButton("Save")

    await pressButton("Start 7 days free")

    expect((await submitReading(device)).interpretation).toBe("<p>The sixth</p>")
  })

  it("saves an edit", async () => {
    const device = await createDeviceWithoutQuota()
    await renderReadingEdit(device, /Draw 4/)

    await fillField("Question", "Edited")

    expect((await submitReading(device)).question).toBe("Edited")
  })
})
