import { setImmediate } from "node:timers/promises"

import { dropRequest } from "@test/sync/SyncDevice"

import { runPhotoTransfers } from "./photoTransfers"

const PHOTO_IDS = Array.from({ length: 50 }, (_, index) => `photo-${index}`)
const HEALTHY_CONTEXT = { sendRequest: jest.fn().mockResolvedValue({ status: "ok" }) }

it("completes every photo on a connection that carries one transfer at a time", async () => {
  const completedIds: string[] = []
  let activeCount = 0

  await runPhotoTransfers(HEALTHY_CONTEXT, "photoUpload", ["a", "b", "c", "d"], async photoId => {
    activeCount += 1
    await setImmediate()
    const isConcurrent = activeCount > 1
    await setImmediate()
    activeCount -= 1
    if (isConcurrent) await dropRequest()
    completedIds.push(photoId)
  })

  expect(completedIds.sort()).toEqual(["a", "b", "c", "d"])
})

it("starts no further transfer once the server is unreachable", async () => {
  const transferPhoto = jest.fn(dropRequest)

  await expect(
    runPhotoTransfers({ sendRequest: dropRequest }, "photoUpload", PHOTO_IDS, transferPhoto),
  ).rejects.toThrow("network_error")

  expect(transferPhoto).toHaveBeenCalledTimes(3)
})

it("stops after nine failures in a row", async () => {
  const transferPhoto = jest.fn().mockRejectedValue(new Error("disk full"))

  await runPhotoTransfers(HEALTHY_CONTEXT, "photoDownload", PHOTO_IDS, transferPhoto)

  expect(transferPhoto).toHaveBeenCalledTimes(9)
})
