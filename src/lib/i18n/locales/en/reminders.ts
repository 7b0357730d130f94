export const reminders = {
  notificationTitle: "A moment for your cards",
  notificationBody: "Your journal is here whenever you’re ready.",
  followUpBody: "A reading you wanted to return to is waiting for you.",
  channelName: "Reminders",
  label: "Reminders",
  time: "Time",
  timeTitle: "Reminder time",
  permissionDenied: "Reminders are off in system settings",
  scheduleFailed: "Your reminders couldn’t be updated. Please try again in Settings.",
}
