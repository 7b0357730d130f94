export const sync = {
  syncNow: "Sync now",
  awaitingReadings: "Looking for your readings",
  justNow: "Just now",
  minutesAgo_one: "{{count}} minute ago",
  minutesAgo_other: "{{count}} minutes ago",
  pendingCount_one: "{{count, number}} change waiting",
  pendingCount_other: "{{count, number}} changes waiting",
  failedCount_one: "{{count, number}} not backed up",
  failedCount_other: "{{count, number}} not backed up",
  states: {
    synced: {
      title: "Backed up",
      body: "Your readings, decks and photos are safe in your account.",
    },
    syncing: {
      title: "Syncing your journal",
      body: "You can keep writing in the meantime.",
    },
    pending: {
      title: "Backing up soon",
      body: "Your latest changes will reach your account in a moment.",
    },
    offline: {
      title: "Offline",
      body: "Your journal is kept on this phone, and will sync when you’re back online.",
    },
    unreachable: {
      title: "Can’t connect",
      body: "We can’t reach your account right now. Your journal is kept on this phone, and we’ll keep trying.",
    },
    interrupted: {
      title: "Taking a while",
      body: "Syncing keeps being interrupted. Your journal is kept on this phone, and we’ll keep trying.",
    },
    storageFull: {
      title: "Sync paused",
      body: "This phone has run out of space. Free some up, and syncing will carry on.",
    },
    unexpectedError: {
      title: "Sync paused",
      body: "Something went wrong in the app while syncing, and we’ll keep trying. If it goes on, you can share the error log from Settings.",
    },
    rejected: {
      title: "Needs a look",
      body: "Part of your journal is only on this phone, because your account didn’t accept it.",
    },
    awaitingPhotos: {
      title: "Waiting for photos",
      body: "Some photos may still be only on the device that added them. Open Duskleaf there while it’s online.",
    },
    updateRequired: {
      title: "Update Duskleaf to sync",
      body: "Your account now uses a newer version. Keep writing: your changes wait on this phone, and will sync once you update in your app store.",
    },
    serverOutdated: {
      title: "Paused on our side",
      body: "Syncing isn’t ready for this version of Duskleaf yet. Your changes wait on this phone, and we’ll keep trying.",
    },
  },
  progress: {
    push: "Backing up readings and decks: {{completedCount, number}} of {{totalCount, number}}",
    pull: "Fetching readings and decks: {{completedCount, number}} so far",
    photoUpload: "Backing up photos: {{completedCount, number}} of {{totalCount, number}}",
    photoDownload: "Fetching photos: {{completedCount, number}} of {{totalCount, number}}",
  },
  rejection: {
    title: "Not backed up",
    record: {
      tooLarge: "This is too long for your account. Shorten it and it will be backed up.",
      invalid: "Your account didn’t accept this. It stays on this phone: edit it, or try again.",
      overQuota:
        "Your account is full, so this stays on this phone. To make room, delete some readings and remove them from Recently deleted, then try again.",
    },
    photo: {
      tooLarge: "A photo is too large for your account. It stays on this phone.",
      invalid: "Your account didn’t accept a photo. Add it afresh, or try again.",
      overQuota: "Your account has no room for more photos. New ones stay on this phone.",
    },
  },
  absentPhoto: "Photo not here yet",
}
