import { act, waitFor } from "@testing-library/react-native"

import { listServerQuestions, setUpInMemoryServer, signInAndSync } from "@test/account"
import { insertReading } from "@test/database"
import { enterCards, fillField, openNewReading, submitReading } from "@test/editor"
import { createTestDevice, pressButton, renderApp } from "@test/renderApp"

const server = setUpInMemoryServer()

it("brings the server to the same state after an offline create, edit and delete", async () => {
  const device = await createTestDevice({ apiUrl: server.url })
  await insertReading(device.database, { question: "To edit" })
  await insertReading(device.database, { question: "To delete" })
  await signInAndSync(device)
  device.services.connectivity.setOffline(true)
  await renderApp(device)

  await openNewReading()
  await fillField("Question", "Created offline")
  await enterCards("The Moon")
  await submitReading(device)
  await pressButton("Back")
  await pressButton(/To edit/)
  await pressButton("Edit")
  await fillField("Question", "Edited offline")
  await submitReading(device)
  await pressButton("Back")
  await pressButton(/To delete/)
  await pressButton("Delete")
  await pressButton("Delete reading")
  expect(listServerQuestions(server)).toEqual(["To delete", "To edit"])

  await act(async () => device.services.connectivity.setOffline(false))

  await waitFor(() =>
    expect(listServerQuestions(server)).toEqual(["Created offline", "Edited offline"]),
  )
})
