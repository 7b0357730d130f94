import type { Pace } from "@/lib/records/schemas/profile"
import type { ReminderService, SystemSettings } from "@/lib/services"

type ScheduledReminder = { pace: Pace; time: string }

/** Also implements `SystemSettings`, because both services read one permission. */
export interface FakeReminderService extends ReminderService, SystemSettings {
  setPermissionDenied(isDenied: boolean): void
  getScheduledReminders(): ScheduledReminder[]
  getPermissionRequestCount(): number
  getSettingsOpenCount(): number
}

export function createFakeReminderService(): FakeReminderService {
  let scheduledReminders: ScheduledReminder[] = []
  let isPermissionDenied = false
  let permissionRequestCount = 0
  let settingsOpenCount = 0

  return {
    async requestPermission() {
      permissionRequestCount += 1
      return !isPermissionDenied
    },
    async schedule(pace, time) {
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
    getPermissionRequestCount: () => permissionRequestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  }
}
