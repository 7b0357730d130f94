import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

import { listReadings } from "@/lib/journal/storage"
import type { ReadingContent } from "@/lib/records/schemas/reading"

import { PREMIUM_SCOPE } from "./factories"
import { createTestDevice, pressButton, pressRadio, renderApp, type TestDevice } from "./renderApp"

/** From Home. */
export async function openNewReading(): Promise<void> {
  await pressButton("New reading")
  await screen.findByLabelText("Question")
}

/** Starts the app on `device`, or on a new one, and opens the editor for a new reading. */
export async function renderNewReading(device?: TestDevice): Promise<TestDevice> {
  const testDevice = device ?? (await createTestDevice())
  await renderApp(testDevice)
  await openNewReading()
  return testDevice
}

/** Starts the app and opens the editor for the reading that Home lists as `title`. */
export async function renderReadingEdit(device: TestDevice, title: RegExp): Promise<void> {
  await renderApp(device)
  await pressButton(title)
  await pressButton("Edit")
  await screen.findByLabelText("Question")
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Opens the card picker for the first empty slot. */
export async function openCardPicker(): Promise<void> {
  const [slot] = await screen.findAllByRole("button", { name: /, Choose a card$/ })
  await userEvent.press(slot!)
  await screen.findByText(/^Several at once/)
}

/** `name` is a reading type, a preset or a saved spread. */
export async function chooseSpread(name: string | RegExp): Promise<void> {
  await pressButton(/^Spread, /)
  await pressRadio(name)
}

/** `name` is the accessible name of a filled position, such as "Past, The Star". */
export async function openCardOptions(name: string | RegExp): Promise<void> {
  await pressButton(name)
  // The first tap opens the options only if the card was already selected.
  if (!screen.queryByLabelText("Position")) await pressButton("Card options")
}

/** Opens the card picker for a position that it adds to the spread. */
export async function openNewPosition(): Promise<void> {
  await pressButton("Add an extra card")
  await pressButton(/^One more position/)
}

export async function submitCardLine(line: string): Promise<void> {
  await fillField("Card name", line)
  await fireEvent(screen.getByLabelText("Card name"), "submitEditing")
}

export async function enterCards(line: string): Promise<void> {
  await openCardPicker()
  await submitCardLine(line)
}

/** Sends the events of the native editor, which wraps its value in `<html>`. */
export async function typeInterpretation(html: string): Promise<void> {
  const input = await screen.findByLabelText("Interpretation")
  await fireEvent(input, "inputFocus")
  await fireEvent(input, "changeHtml", { nativeEvent: { value: `<html>\n${html}\n</html>` } })
}

/** Newest first, dormant readings included. */
export async function listStoredContents(device: TestDevice): Promise<ReadingContent[]> {
  const { readings } = await listReadings(device.database, { pageSize: 100 }, PREMIUM_SCOPE)
  return readings.map(reading => reading.content)
}

/** Presses Save, waits for the editor to close and returns the newest reading. */
export async function submitReading(device: TestDevice): Promise<ReadingContent> {
  await pressButton("Save")
  await waitFor(() => expect(screen.queryByLabelText("Question")).toBeNull())
  await screen.findByRole("button", { name: "Edit" })
  const [content] = await listStoredContents(device)
  return content!
}
