import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import { i18n } from "@/lib/i18n/i18n"
import type { Pace } from "@/lib/records/schemas/profile"
import { buildReadingUrl, NEW_READING_URL } from "@/lib/reminders/links"
import { REMINDER_WEEKDAYS } from "@/lib/reminders/schedule"
import type { FollowUpReminder, ReminderService } from "@/lib/services"
import { createMutex } from "@/lib/utils/concurrency"

import type { NotificationPermission } from "./notificationPermission"

type ReminderTrigger = Notifications.DailyTriggerInput | Notifications.WeeklyTriggerInput

const CHANNEL_ID = "reminders"
/** iOS truncates a date trigger to seconds, and throws unless it is still in the future. */
const MIN_TRIGGER_DELAY_MS = 5_000

export function createReminderService(permission: NotificationPermission): ReminderService {
  const runExclusively = createMutex()

  // Updates run in order, so that overlapping calls cannot leave a mix of two schedules.
  function enqueueUpdate(
    triggers: ReminderTrigger[],
    followUps: FollowUpReminder[] = [],
  ): Promise<void> {
    async function replaceReminders(): Promise<void> {
      await Notifications.cancelAllScheduledNotificationsAsync()
      if (triggers.length === 0 || !(await permission.isGranted())) return
      await scheduleReminders(triggers)
      await scheduleFollowUps(followUps)
    }
    return runExclusively(replaceReminders)
  }

  return {
    async requestPermission() {
      // Android shows the prompt only to an app that has a channel.
      await createChannel()
      return permission.request()
    },
    schedule: (pace, time, followUps) => enqueueUpdate(buildTriggers(pace, time), followUps),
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
    data: { url: NEW_READING_URL },
  }
  for (const trigger of triggers) {
    await Notifications.scheduleNotificationAsync({ content, trigger })
  }
}

async function scheduleFollowUps(followUps: FollowUpReminder[]): Promise<void> {
  const type = Notifications.SchedulableTriggerInputTypes.DATE
  for (const { readingId, timeMs } of followUps) {
    if (timeMs - Date.now() < MIN_TRIGGER_DELAY_MS) continue
    await Notifications.scheduleNotificationAsync({
      content: {
        title: i18n.t("followUp.due"),
        body: i18n.t("reminders.followUpBody"),
        sound: true,
        data: { url: buildReadingUrl(readingId) },
      },
      trigger: { type, channelId: CHANNEL_ID, date: timeMs },
    })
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
