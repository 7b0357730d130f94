import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import { i18n } from "@/lib/i18n/i18n"
import { describeReminderContract } from "@test/services/reminderContract"

import { createReminderService } from "./reminderService"

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily", WEEKLY: "weekly", DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

const TIME_FIELDS = { channelId: "reminders", hour: 8, minute: 5 }

function setUpService({ isGranted = true } = {}) {
  const requests: Notifications.NotificationRequestInput[] = []
  const events: string[] = []
  const vendor = jest.mocked(Notifications)
  vendor.scheduleNotificationAsync.mockImplementation(async request =>
    String(requests.push(request)),
  )
  vendor.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    requests.length = 0
  })
  vendor.setNotificationChannelAsync.mockImplementation(async () => {
    events.push("channel")
    return null
  })
  const service = createReminderService({
    async request() {
      events.push("prompt")
      return isGranted
    },
    isGranted: async () => isGranted,
    isDenied: async () => !isGranted,
  })
  return { service, requests, events }
}

afterEach(() => i18n.changeLanguage("en"))

describeReminderContract(options => {
  const { service, requests } = setUpService(options)
  return { service, listScheduledUrls: () => requests.map(({ content }) => content.data?.url) }
})

it("sets a date trigger for each follow-up that is still ahead", async () => {
  const { service, requests } = setUpService()

  await service.schedule("daily", "08:05", [
    { readingId: "past", timeMs: Date.now() },
    { readingId: "future", timeMs: 4_000_000_000_000 },
  ])

  expect(requests.slice(1).map(request => request.trigger)).toEqual([
    { type: "date", channelId: "reminders", date: 4_000_000_000_000 },
  ])
})

it.each([
  ["daily", [{ type: "daily" }]],
  [
    "several_weekly",
    [
      { type: "weekly", weekday: 2 },
      { type: "weekly", weekday: 4 },
      { type: "weekly", weekday: 6 },
    ],
  ],
  ["weekly", [{ type: "weekly", weekday: 1 }]],
] as const)("schedules wall-clock triggers for the pace %s", async (pace, expectedTriggers) => {
  const { service, requests } = setUpService()

  await service.schedule(pace, "08:05")

  expect(requests.map(request => request.trigger)).toEqual(
    expectedTriggers.map(trigger => ({ ...trigger, ...TIME_FIELDS })),
  )
})

it("keeps only the later of two overlapping schedules", async () => {
  const { service, requests } = setUpService()

  await Promise.all([
    service.schedule("several_weekly", "21:00"),
    service.schedule("daily", "08:05"),
  ])

  expect(requests.map(request => request.trigger)).toEqual([{ type: "daily", ...TIME_FIELDS }])
})

it("schedules again after a failed attempt", async () => {
  const { service, requests } = setUpService()
  jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error("Failed"))
  await expect(service.schedule("daily", "08:05")).rejects.toThrow("Failed")

  await service.schedule("daily", "08:05")

  expect(requests).toHaveLength(1)
})

it("writes the notification in the app's language", async () => {
  const { service, requests } = setUpService()
  await i18n.changeLanguage("de")

  await service.schedule("daily", "08:05")

  expect(requests[0]?.content.title).toBe("Ein Moment für deine Karten")
})

it("creates a channel before the permission prompt on Android only", async () => {
  const { service, events } = setUpService()

  await service.requestPermission()

  expect(events).toEqual(Platform.select({ android: ["channel", "prompt"], ios: ["prompt"] }))
})
