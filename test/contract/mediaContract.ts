import { downloadMedia, pullRecords, pushRecords, uploadMedia } from "@/lib/api/syncRoutes"
import type { SendRequest } from "@/lib/api/types"
import { buildPhoto } from "@test/factories"
import { JPEG_BYTES } from "@test/photos"

import { buildRecord, createAccountClient, type ContractServer } from "./support"

export function describeMediaContract(server: ContractServer): void {
  const photo = buildPhoto()
  let client: SendRequest

  beforeEach(async () => {
    client = await createAccountClient(server)
  })

  it("stores only the viewed range of a larger buffer", async () => {
    const view = Uint8Array.from([1, 2, ...JPEG_BYTES, 3]).subarray(2, -1)
    await uploadMedia(client, photo.id, view)

    expect(await downloadMedia(client, photo.id)).toEqual(JPEG_BYTES)
  })

  it("lists the referenced files that it lacks", async () => {
    const missingPhoto = buildPhoto({ order: 1 })
    await pushRecords(client, { records: [buildRecord({ photos: [photo, missingPhoto] })] })
    await uploadMedia(client, photo.id, JPEG_BYTES)

    expect((await pullRecords(client, { since: 0 })).missingMediaKeys).toEqual([missingPhoto.id])
  })

  it("rejects a file that is not a JPEG", async () => {
    await expect(uploadMedia(client, photo.id, Uint8Array.of(1, 2, 3))).rejects.toMatchObject({
      code: "media_invalid",
      details: { status: 422 },
    })
  })

  it("answers 404 for another account's file", async () => {
    await uploadMedia(client, photo.id, JPEG_BYTES)
    const otherClient = await createAccountClient(server)

    await expect(downloadMedia(otherClient, photo.id)).rejects.toMatchObject({
      details: { status: 404 },
    })
  })
}
