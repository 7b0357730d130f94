import { fireEvent, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"

import { insertReading } from "@test/database"
import {
  enterCards,
  renderNewReading,
  renderReadingEdit,
  submitReading,
  typeInterpretation,
} from "@test/editor"
import { createTestDevice } from "@test/renderApp"

async function emitHtmlWithoutFocus(html: string): Promise<void> {
  await fireEvent(screen.getByLabelText("Interpretation"), "changeHtml", {
    nativeEvent: { value: `<html>${html}</html>` },
  })
}

it.each([
  ["inputFocus", 1],
  ["inputBlur", 0],
])("after %s shows %i toolbars above the keyboard", async (eventName, expectedCount) => {
  await renderNewReading()
  await typeInterpretation("<p>Slowly</p>")

  await fireEvent(screen.getByLabelText("Interpretation"), eventName)

  expect(screen.queryAllByRole("button", { name: "Hide keyboard" })).toHaveLength(expectedCount)
})

it("saves text that is dropped into the unfocused input", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")

  await emitHtmlWithoutFocus("<p>From my notes</p>")

  expect((await submitReading(device)).interpretation).toBe("<p>From my notes</p>")
})

it("ignores the empty value that the input reports while it loads", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { interpretation: "<p>Kept</p>" })
  await renderReadingEdit(device, /The Star/)

  await emitHtmlWithoutFocus("")

  expect((await submitReading(device)).interpretation).toBe("<p>Kept</p>")
})

if (Platform.OS === "ios") {
  it("saves marked text, which the input reports only when the keyboard closes", async () => {
    const device = await renderNewReading()
    await typeInterpretation("<p>Un caf</p>")
    jest.mocked(KeyboardController.dismiss).mockImplementationOnce(async () => {
      const { onChangeHtml } = screen.getByLabelText("Interpretation").props
      onChangeHtml({ nativeEvent: { value: "<html><p>Un café</p></html>" } })
    })

    expect((await submitReading(device)).interpretation).toBe("<p>Un café</p>")
  })
}
