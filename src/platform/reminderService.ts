import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import { i18n } from "@/lib/i18n/i18n"
import type { Pace } from "@/lib/records/schemas/profile"
import { REMINDER_WEEKDAYS } from "@/lib/reminders/schedule"
import type { ReminderService } from "@/lib/services"
import { createMutex } from "@/lib/utils/concurrency"

import type { NotificationPermission } from "./notificationPermission"

type ReminderTrigger = Notifications.DailyTriggerInput | Notifications.WeeklyTriggerInput

const CHANNEL_ID = "reminders"

export function createReminderService(permission: NotificationPermission): ReminderService {
  const runExclusively = createMutex()

  // Updates run in order, so that overlapping calls cannot leave a mix of two schedules.
  function enqueueUpdate(triggers: ReminderTrigger[]): Promise<void> {
    async function replaceReminders(): Promise<void> {
      await Notifications.cancelAllScheduledNotificationsAsync()
      if (triggers.length > 0 && (await permission.isGranted())) await scheduleReminders(triggers)
    }
    return runExclusively(replaceReminders)
  }

  return {
    async requestPermission() {
      // Android shows the prompt only to an app that has a channel.
      await createChannel()
      return permission.request()
    },
    schedule: (pace, time) => enqueueUpdate(buildTriggers(pace, time)),
    cancelAll: () => enqueueUpdate([]),
  }
}

function buildTriggers(pace: Pace, time: string): ReminderTrigger[] {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes
  const [hour, minute] = time.split(":")
  const trigger = { channelId: CHANNEL_ID, hour: Number(hour), minute: Number(minute) }
  if (pace === "daily") return [{ ...trigger, type: DAILY }]
  // expo-notifications numbers weekdays from Sunday = 1.
  return REMINDER_WEEKDAYS[pace].map(weekday => ({
    ...trigger,
    type: WEEKLY,
    weekday: weekday + 1,
  }))
}

async function scheduleReminders(triggers: ReminderTrigger[]): Promise<void> {
  await createChannel()
  const content = {
    title: i18n.t("reminders.notificationTitle"),
    body: i18n.t("reminders.notificationBody"),
    sound: true,
  }
  for (const trigger of triggers) {
    await Notifications.scheduleNotificationAsync({ content, trigger })
  }
}

/** Renames the channel if it exists, which keeps its name in the app's language. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders.channelName"),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}
