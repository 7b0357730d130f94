import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { render, screen } from "@testing-library/react-native"

import type { DateTimePickerProps } from "@/lib/services"

import { AndroidDateTimePicker } from "./AndroidDateTimePicker"

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const NOW = new Date("2027-01-08T09:00:00Z")
const EARLIER_DATE = new Date("2027-01-03T09:00:00Z")

async function renderPicker(mode: DateTimePickerProps["mode"]) {
  const props = {
    mode,
    title: "Date",
    value: NOW,
    maximumDate: NOW,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  }
  await render(<AndroidDateTimePicker {...props} />)
  return props
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
}

function confirmDialog(date: Date) {
  getOpenDialog().onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date)
}

beforeEach(() => jest.clearAllMocks())

it.each(["date", "time"] as const)("confirms after one dialog in %s mode", async mode => {
  const { onConfirm } = await renderPicker(mode)

  confirmDialog(EARLIER_DATE)

  expect(onConfirm).toHaveBeenCalledWith(EARLIER_DATE)
})

it("asks for the time on the chosen date in datetime mode", async () => {
  await renderPicker("datetime")

  confirmDialog(EARLIER_DATE)

  expect(getOpenDialog()).toMatchObject({ mode: "time", value: EARLIER_DATE })
})

it("limits the chosen time to maximumDate", async () => {
  const { onConfirm } = await renderPicker("datetime")

  confirmDialog(NOW)
  confirmDialog(new Date("2027-01-08T22:00:00Z"))

  expect(onConfirm.mock.calls).toEqual([[NOW]])
})

it("cancels when the time dialog is dismissed", async () => {
  const { onCancel } = await renderPicker("datetime")
  confirmDialog(EARLIER_DATE)

  getOpenDialog().onDismiss!()

  expect(onCancel).toHaveBeenCalledTimes(1)
})

it("does not reset the open dialog when its parent renders again", async () => {
  const props = await renderPicker("date")

  await screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})
