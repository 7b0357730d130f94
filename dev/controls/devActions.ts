import { loadEdgeCaseJournal } from "@dev/sample/loadEdgeCaseJournal"
import { loadSampleJournal } from "@dev/sample/loadSampleJournal"

import {
  createAction,
  createBillingFailureToggle,
  createClockAction,
  createFlagToggle,
  createJournalAction,
  createSubscriptionAction,
  type DevAction,
} from "./actionFactories"
import { updateDevSettings } from "./devSettings"
import {
  completeOnboarding,
  deleteGuestDecks,
  deletePhotoFiles,
  resetApp,
  seedGeneratedJournal,
  seedJournal,
  showHiddenJournalNotice,
} from "./journalActions"

/** Feeds the phone's dev menu, the preview's control panel and Playwright. */
export const DEV_ACTIONS = {
  loadSampleJournal: createJournalAction("Load the sample journal", environment =>
    seedJournal(environment, loadSampleJournal),
  ),
  loadFiveYearJournal: createJournalAction("Load five years", environment =>
    seedGeneratedJournal(environment, 2000),
  ),
  loadMediumJournal: createJournalAction("Load 600 readings", environment =>
    seedGeneratedJournal(environment, 600),
  ),
  loadEdgeCaseJournal: createJournalAction("Load the edge cases", environment =>
    seedJournal(environment, loadEdgeCaseJournal),
  ),
  completeOnboarding: createJournalAction("Skip onboarding", completeOnboarding),
  deleteGuestDecks: createAction("Journal", "Delete decks without a refresh", deleteGuestDecks),
  deletePhotoFiles: createJournalAction("Delete the photo files", deletePhotoFiles),
  showHiddenJournalNotice: createJournalAction(
    "Show the hidden-journal notice",
    showHiddenJournalNotice,
  ),
  resetApp: createJournalAction("Erase and start over", resetApp),

  advanceOneHour: createClockAction("+1 hour", 1),
  advanceOneDay: createClockAction("+1 day", 24),
  advanceOneWeek: createClockAction("+7 days", 7 * 24),
  advanceOneMonth: createClockAction("+31 days", 31 * 24),
  resetClock: createAction("Clock", "Back to now", () => updateDevSettings({ clockOffsetMs: 0 })),

  removeSubscription: createSubscriptionAction("None", "none"),
  startTrial: createSubscriptionAction("Trial", "trial"),
  activateSubscription: createSubscriptionAction("Active", "active"),
  enterGracePeriod: createSubscriptionAction("Grace period", "grace"),
  expireSubscription: createSubscriptionAction("Expired", "expired"),

  toggleBillingCancelled: createBillingFailureToggle("Cancel purchases", "cancelled"),
  toggleBillingUnavailable: createBillingFailureToggle("Unavailable", "unavailable"),
  toggleBillingPaused: createFlagToggle("Store", "No response", "isBillingPaused"),
  addRestorablePurchase: createAction("Store", "Add a purchase to restore", ({ services }) =>
    services.billing.setRestorablePlan("yearly"),
  ),

  toggleNotificationsDenied: createFlagToggle(
    "Permissions",
    "Deny notifications",
    "isNotificationDenied",
  ),
  toggleCameraDenied: createFlagToggle("Permissions", "Deny the camera", "isCameraDenied"),
  toggleGalleryDenied: createFlagToggle("Permissions", "Deny the gallery", "isGalleryDenied"),

  toggleOffline: createFlagToggle("Device", "Offline", "isOffline"),
  toggleUnlockRejected: createFlagToggle("Device", "Reject unlocking", "isUnlockRejected"),
  togglePasscodeRemoved: createFlagToggle("Device", "No passcode", "isPasscodeRemoved"),

  toggleDatabaseOpenFailure: {
    ...createFlagToggle("Database", "Fail to open", "isDatabaseOpenFailing"),
    requiresRestart: true,
  },
  toggleDatabaseReadFailure: createFlagToggle("Database", "Fail to read", "isDatabaseReadFailing"),
  toggleDatabaseWriteFailure: createFlagToggle(
    "Database",
    "Fail to write",
    "isDatabaseWriteFailing",
  ),
  toggleStorageFull: createFlagToggle("Database", "Storage full", "isStorageFull"),

  toggleCardGallery: createFlagToggle("Design", "Show all card faces", "isCardGalleryVisible"),
} satisfies Record<string, DevAction>

export type DevActionId = keyof typeof DEV_ACTIONS

export const DEV_ACTION_IDS = Object.keys(DEV_ACTIONS) as DevActionId[]
