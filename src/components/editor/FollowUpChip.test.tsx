import { enterCards, renderNewReading, submitReading } from "@test/editor"
import { pressButton, pressRadio, type TestDevice } from "@test/renderApp"
import { submitDateTimePicker } from "@test/TestDateTimePicker"

async function renderFollowUpOptions(): Promise<TestDevice> {
  const device = await renderNewReading()
  await enterCards("The Sun")
  await pressButton("Look back")
  return device
}

it.each([
  ["In a week, Friday, January 15", "2027-01-15"],
  ["In four weeks, Friday, February 5", "2027-02-05"],
])("stores “%s” as %s", async (optionName, expectedDate) => {
  const device = await renderFollowUpOptions()

  await pressRadio(optionName)

  expect((await submitReading(device)).followUpDate).toBe(expectedDate)
})

it("stores a picked date after the dormancy warning is confirmed", async () => {
  const device = await renderFollowUpOptions()

  await pressButton("Choose a day")
  await submitDateTimePicker(new Date(2027, 5, 21))
  await pressButton("Keep this day")

  expect((await submitReading(device)).followUpDate).toBe("2027-06-21")
})

it("removes the follow-up date", async () => {
  const device = await renderFollowUpOptions()
  await pressRadio("In a week, Friday, January 15")

  await pressButton(/^Look back: /)
  await pressRadio("Don’t look back")

  expect((await submitReading(device)).followUpDate).toBeNull()
})
