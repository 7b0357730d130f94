import type { Services } from "@/lib/services"

type SystemUiTracker = {
  trackedServices: Services
  isSystemUiOpen: () => boolean
  /** Delays every new tracked call until the returned function is called. */
  blockSystemUi: () => () => void
}

/** Wraps each service call that opens a system screen, such as the camera or the share sheet. */
export function createSystemUiTracker(services: Services): SystemUiTracker {
  const { photoPicker, documents, oauth, reminders } = services
  let pendingCallCount = 0
  let pendingUnblock: Promise<void> | null = null

  function blockSystemUi(): () => void {
    const { promise, resolve } = Promise.withResolvers<void>()
    pendingUnblock = promise
    return () => {
      pendingUnblock = null
      resolve()
    }
  }

  async function trackCall<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    if (pendingUnblock) await pendingUnblock
    pendingCallCount += 1
    try {
      return await openSystemUi()
    } finally {
      pendingCallCount -= 1
    }
  }

  return {
    isSystemUiOpen: () => pendingCallCount > 0,
    blockSystemUi,
    trackedServices: {
      ...services,
      photoPicker: {
        ...photoPicker,
        pickPhotos: (source, maxCount) => trackCall(() => photoPicker.pickPhotos(source, maxCount)),
      },
      documents: {
        ...documents,
        pickFile: () => trackCall(() => documents.pickFile()),
        shareFile: (uri, mimeType) => trackCall(() => documents.shareFile(uri, mimeType)),
        shareText: text => trackCall(() => documents.shareText(text)),
        saveFiles: uris => trackCall(() => documents.saveFiles(uris)),
      },
      oauth: {
        ...oauth,
        requestCredential: provider => trackCall(() => oauth.requestCredential(provider)),
      },
      reminders: {
        ...reminders,
        requestPermission: () => trackCall(() => reminders.requestPermission()),
      },
    },
  }
}
