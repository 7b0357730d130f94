export const reminders = {
  notificationTitle: "A moment for your cards",
  notificationBody: "Your journal is here whenever you’re ready.",
  channelName: "Reminders",
  label: "Reminders",
  time: "Time",
  timeTitle: "Reminder time",
  permissionDenied: "Reminders are off in system settings",
  scheduleFailed: "Your reminders couldn’t be updated. Please try again in Settings.",
}
