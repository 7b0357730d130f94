import NativeDateTimePicker from "@react-native-community/datetimepicker"
import { act, render, screen, userEvent } from "@testing-library/react-native"

import "@/lib/i18n/i18n"

import { IosDateTimePicker } from "./IosDateTimePicker"

jest.mock("@react-native-community/datetimepicker", () => jest.fn())

const NOW = new Date("2027-01-08T09:00:00Z")
const EARLIER_DATE = new Date("2027-01-03T20:15:00Z")

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
  await render(<IosDateTimePicker mode="datetime" title="Date" value={NOW} {...handlers} />)
  return handlers
}

async function selectDate(date: Date) {
  const [{ onValueChange }] = jest.mocked(NativeDateTimePicker).mock.lastCall!
  await act(() =>
    onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date),
  )
}

it("confirms only the last selection, on Done", async () => {
  const { onConfirm } = await renderPicker()
  await selectDate(new Date("2027-01-07T09:00:00Z"))
  await selectDate(EARLIER_DATE)

  await userEvent.press(screen.getByRole("button", { name: "Done" }))

  expect(onConfirm.mock.calls).toEqual([[EARLIER_DATE]])
})

it("cancels on Cancel", async () => {
  const { onCancel } = await renderPicker()

  await userEvent.press(screen.getByRole("button", { name: "Cancel" }))

  expect(onCancel).toHaveBeenCalledTimes(1)
})
