import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { fillField, renderNewReading, submitReading, typeInterpretation } from "@test/editor"
import { createTestDevice, pressButton, renderApp, restartApp } from "@test/renderApp"

it("saves a typed tag and a suggested querent", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { querent: "Ines", occurredAt: "2027-01-01T12:00:00Z" })
  await renderNewReading(device)
  await typeInterpretation("<p>Wait</p>")

  await pressButton("Tags")
  await fillField("Add a tag", "new job")
  await pressButton("Done")
  await pressButton("For me")
  await pressButton("Ines")

  expect(await submitReading(device)).toMatchObject({ tags: ["new job"], querent: "Ines" })
})

it("restores an unconfirmed tag after the process ends", async () => {
  const device = await renderNewReading()
  await pressButton("Tags")
  await fillField("Add a tag", "garden")

  await restartApp(device)

  expect(await screen.findByRole("button", { name: "Tags, garden" })).toBeOnTheScreen()
})

it("states the limit for a tag of 41 characters", async () => {
  await renderNewReading()
  await pressButton("Tags")

  await fillField("Add a tag", "a".repeat(41))

  expect(screen.getByText("A tag can have up to 40 characters.")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled()
})

it("searches for a tag that is pressed on a reading", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { question: "Apply?", tags: ["new job"] })
  await insertReading(device.database, { question: "A new job?" })
  await renderApp(device)
  await pressButton(/Apply\?/)

  await pressButton("Find readings tagged new job")

  expect(await screen.findByRole("searchbox")).toHaveDisplayValue('#"new job"')
  expect(await screen.findByText("1 reading")).toBeOnTheScreen()
})
