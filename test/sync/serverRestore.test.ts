import { execFileSync } from "node:child_process"

import { JPEG_BYTES, storePhoto } from "@test/photos"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { createSyncedPair, downloadAccount } from "./scenarios"

const server = setUpServer(startRealServer)

it("removes nothing, and uploads everything again, after the server restores an old backup", async () => {
  const { email, phone } = await createSyncedPair(server.url)
  const backup = execFileSync("pg_dump", ["--clean", server.databaseUrl])
  const photo = await storePhoto(phone)
  await phone.insertReading({ notes: "after the backup", photos: [photo] })
  await phone.runCycle()

  execFileSync("psql", ["--set=ON_ERROR_STOP=1", server.databaseUrl], { input: backup })
  await server.runCommand("change-epoch")
  await phone.runCycle()

  const newDevice = await downloadAccount(server.url, email)
  expect(await phone.listNotes()).toEqual(["after the backup", "original"])
  expect(await newDevice.listNotes()).toEqual(["after the backup", "original"])
  expect(await newDevice.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})
