import type { Services } from "@/lib/services"

type SystemUiTracker = { trackedServices: Services; isSystemUiOpen: () => boolean }

/**
 * Wraps each service call that opens a system screen, such as the camera or the share sheet.
 * Android reports the app as being in the background for as long as that screen is open.
 */
export function createSystemUiTracker(services: Services): SystemUiTracker {
  const { photoPicker, documents, oauth, reminders } = services
  let pendingCallCount = 0

  async function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCallCount += 1
    try {
      return await call
    } finally {
      pendingCallCount -= 1
    }
  }

  return {
    isSystemUiOpen: () => pendingCallCount > 0,
    trackedServices: {
      ...services,
      photoPicker: {
        ...photoPicker,
        pickPhotos: (source, maxCount) => trackCall(photoPicker.pickPhotos(source, maxCount)),
      },
      documents: {
        ...documents,
        pickFile: () => trackCall(documents.pickFile()),
        shareFile: (uri, mimeType) => trackCall(documents.shareFile(uri, mimeType)),
      },
      oauth: {
        ...oauth,
        requestCredential: provider => trackCall(oauth.requestCredential(provider)),
      },
      reminders: {
        ...reminders,
        requestPermission: () => trackCall(reminders.requestPermission()),
      },
    },
  }
}
