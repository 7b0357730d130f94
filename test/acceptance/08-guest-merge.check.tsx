import { screen } from "@testing-library/react-native"

import { enterSentCode, renderSignIn, setUpInMemoryServer, submitEmail } from "@test/account"
import { insertReading } from "@test/database"
import { JPEG_BYTES, storePhoto } from "@test/photos"
import { createTestDevice, pressButton, type TestDevice } from "@test/renderApp"

const server = setUpInMemoryServer()

async function signInAndWaitForSync(device: TestDevice) {
  await renderSignIn(device)
  await submitEmail()
  await enterSentCode(server)
  await screen.findByRole("button", { name: "Backed up, Just now" })
}

it("shows a guest's three readings and their photos on a second device", async () => {
  const firstDevice = await createTestDevice({ apiUrl: server.url })
  const secondDevice = await createTestDevice({ apiUrl: server.url })
  const photos = await Promise.all([1, 2, 3].map(() => storePhoto(firstDevice.services)))
  for (const [index, photo] of photos.entries()) {
    await insertReading(firstDevice.database, { question: `Question ${index}`, photos: [photo] })
  }

  await signInAndWaitForSync(firstDevice)
  await screen.unmount()
  await signInAndWaitForSync(secondDevice)
  await pressButton("Back")

  expect(await screen.findAllByRole("button", { name: /Question \d/ })).toHaveLength(3)
  for (const photo of photos) {
    expect(await secondDevice.services.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
  }
})
