export const reminders = {
  notificationTitle: "A moment for your cards",
  notificationBody: "Your journal is here whenever you’re ready.",
  channelName: "Reminders",
}
