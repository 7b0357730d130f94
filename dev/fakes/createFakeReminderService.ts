import type { Pace } from "@/lib/records/schemas/profile"
import { buildReadingUrl, NEW_READING_URL } from "@/lib/reminders/links"
import type { ReminderService, SystemSettings } from "@/lib/services"

type ScheduledReminder = { pace: Pace; time: string }

/** Also implements `SystemSettings`, because both services read one permission. */
export interface FakeReminderService extends ReminderService, SystemSettings {
  setPermissionDenied(isDenied: boolean): void
  getScheduledReminders(): ScheduledReminder[]
  /** The URL that each scheduled notification opens. */
  getScheduledUrls(): string[]
  getPermissionRequestCount(): number
  getSettingsOpenCount(): number
}

export function createFakeReminderService(): FakeReminderService {
  let scheduledReminders: ScheduledReminder[] = []
  let followUpUrls: string[] = []
  let isPermissionDenied = false
  let permissionRequestCount = 0
  let settingsOpenCount = 0

  return {
    async requestPermission() {
      permissionRequestCount += 1
      return !isPermissionDenied
    },
    async schedule(pace, time, followUps = []) {
      followUpUrls = followUps.map(({ readingId }) => buildReadingUrl(readingId))
      scheduledReminders = isPermissionDenied ? [] : [{ pace, time }]
    },
    async cancelAll() {
      scheduledReminders = []
    },
    isNotificationPermissionDenied: async () => isPermissionDenied,
    async openAppSettings() {
      settingsOpenCount += 1
    },
    setPermissionDenied(isDenied) {
      isPermissionDenied = isDenied
    },
    getScheduledReminders: () => scheduledReminders,
    getScheduledUrls: () =>
      scheduledReminders.length > 0 ? [NEW_READING_URL, ...followUpUrls] : [],
    getPermissionRequestCount: () => permissionRequestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  }
}
