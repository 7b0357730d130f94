import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { enterCards, fillField, renderNewReading, submitReading } from "@test/editor"
import {
  createTestDevice,
  openTab,
  pressButton,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

async function pickFromGallery(device: TestDevice, uris: string[]): Promise<void> {
  device.services.photoPicker.setNextUris(uris)
  await pressButton("Gallery")
  await waitFor(() => expect(screen.getByRole("button", { name: "Remove photo 1" })).toBeEnabled())
}

/** The camera of this device never returns. */
async function renderWithStalledCamera(): Promise<TestDevice> {
  const device = await createTestDevice()
  jest.spyOn(device.services.photoPicker, "pickPhotos").mockReturnValue(new Promise(() => {}))
  return renderNewReading(device)
}

async function killProcessBehindCamera(
  device: TestDevice,
  pendingUris: string[] | null = ["memory://pending.jpg"],
): Promise<void> {
  await pressButton("Camera")
  await waitFor(() => expect(device.services.photoPicker.pickPhotos).toHaveBeenCalled())
  device.services.photoPicker.setPendingUris(pendingUris)
  await restartApp(device)
}

it("stores a picked photo as a JPEG of at most 1600 px", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")
  await pickFromGallery(device, ["memory://large.heic"])

  const [photo] = (await submitReading(device)).photos

  expect(photo).toMatchObject({ width: 1600, height: 1200 })
  expect((await device.services.photoFiles.readBytes(photo!.id))?.slice(0, 2)).toEqual(
    Uint8Array.of(0xff, 0xd8),
  )
})

it("numbers the remaining photos from 0 after a removal", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")
  await pickFromGallery(device, ["memory://a", "memory://b", "memory://c"])

  await pressButton("Remove photo 1")

  expect((await submitReading(device)).photos.map(photo => photo.order)).toEqual([0, 1])
})

it("removes one photo on a double tap", async () => {
  await pickFromGallery(await renderNewReading(), ["memory://a", "memory://b", "memory://c"])
  const getNow = jest.spyOn(Date, "now").mockReturnValue(Date.now())

  await fireEvent.press(screen.getByLabelText("Remove photo 1"))
  await fireEvent.press(screen.getByLabelText("Remove photo 1"))
  getNow.mockRestore()

  expect(screen.getByRole("button", { name: "Photo 2 of 2" })).toBeOnTheScreen()
})

it("disables both sources at six photos", async () => {
  const device = await renderNewReading()

  await pickFromGallery(
    device,
    [..."abcdefg"].map(name => `memory://${name}`),
  )

  expect(screen.getByRole("button", { name: "Photo 6 of 6" })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Camera" })).toBeDisabled()
  expect(screen.getByRole("button", { name: "Gallery" })).toBeDisabled()
})

it.each([
  ["camera", "Camera", /isn’t allowed to use the camera/, "Gallery"],
  ["gallery", "Gallery", /isn’t allowed to see your photos/, "Camera"],
] as const)(
  "explains a denied %s and keeps the other source",
  async (source, deniedName, message, otherName) => {
    const device = await renderNewReading()
    device.services.photoPicker.setSourceDenied(source, true)
    await pressButton(deniedName)
    await screen.findByText(message)

    await pressButton(otherName)

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
  },
)

it("reports an unreadable image and adds the others", async () => {
  const device = await renderNewReading()
  device.services.imageEncoder.markUnreadable("memory://broken")

  await pickFromGallery(device, ["memory://a", "memory://broken", "memory://b"])

  expect(screen.getByText(/^A photo couldn’t be added/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Photo 2 of 2" })).toBeOnTheScreen()
})

it("disables Save while a photo is being encoded", async () => {
  const device = await renderNewReading()
  jest.spyOn(device.services.imageEncoder, "encodeJpeg").mockReturnValue(new Promise(() => {}))

  await pressButton("Camera")

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

it("lists a draft's photo in its row, which protects the file from cleanup", async () => {
  const device = await renderNewReading()

  await pickFromGallery(device, ["memory://a"])

  const [file] = await device.services.photoFiles.listFiles()
  expect(await device.database.selectFrom("drafts").select("photoIdsJson").execute()).toEqual([
    { photoIdsJson: `["${file!.photoId}"]` },
  ])
})

it("opens the viewer on the pressed photo", async () => {
  const device = await renderNewReading()
  await pickFromGallery(device, ["memory://a", "memory://b"])

  await pressButton("Photo 2 of 2")

  expect(await screen.findByRole("heading", { name: "Photo 2 of 2" })).toBeOnTheScreen()
})

describe("when Android kills the process behind the camera", () => {
  it("restores the draft and the photo", async () => {
    const device = await renderWithStalledCamera()
    await fillField("Question", "Before the camera")

    await killProcessBehindCamera(device)

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
    expect(screen.getByLabelText("Question")).toHaveDisplayValue("Before the camera")
  })

  it("returns the photo to the deck editor when that opened the camera", async () => {
    const device = await renderWithStalledCamera()
    await pressButton("Close")
    await openTab("Decks")
    await pressButton("Add your first deck")

    await killProcessBehindCamera(device)

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
    expect(screen.getByRole("heading", { name: "New deck" })).toBeOnTheScreen()
  })

  it("restores the photo of an editor that had no change yet", async () => {
    const device = await renderWithStalledCamera()

    await killProcessBehindCamera(device)

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
  })
})

it("reports a photo that was lost with the process", async () => {
  await killProcessBehindCamera(await renderWithStalledCamera(), null)

  expect(await screen.findByRole("alert")).toHaveTextContent(/before a photo came back/)
})
