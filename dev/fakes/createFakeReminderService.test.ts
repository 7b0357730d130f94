import { describeReminderContract } from "@test/services/reminderContract"

import { createFakeReminderService } from "./createFakeReminderService"

describeReminderContract(({ isGranted }) => {
  const service = createFakeReminderService()
  service.setPermissionDenied(!isGranted)
  return { service, listScheduledUrls: service.getScheduledUrls }
})
