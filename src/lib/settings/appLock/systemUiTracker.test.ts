import type { Services } from "@/lib/services"
import { createTestServices } from "@test/createTestServices"

import { createSystemUiTracker } from "./systemUiTracker"

it.each<[string, (services: Services, uri: string) => Promise<unknown>]>([
  ["camera", services => services.photoPicker.pickPhotos("camera", 1)],
  ["file picker", services => services.documents.pickFile()],
  ["share sheet", (services, uri) => services.documents.shareFile(uri, "application/pdf")],
  ["sign-in browser", services => services.oauth.requestCredential("google")],
  ["notification prompt", services => services.reminders.requestPermission()],
])("reports an open %s", async (_name, openSystemUi) => {
  const { trackedServices, isSystemUiOpen } = createSystemUiTracker(createTestServices())
  const uri = await trackedServices.documents.createPdf("journal.pdf", "")

  void openSystemUi(trackedServices, uri)

  expect(isSystemUiOpen()).toBe(true)
})

it("reports no system UI after a call has failed", async () => {
  const { trackedServices, isSystemUiOpen } = createSystemUiTracker(createTestServices())

  await expect(trackedServices.documents.shareFile("absent", "text/csv")).rejects.toThrow()

  expect(isSystemUiOpen()).toBe(false)
})
