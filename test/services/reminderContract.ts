import type { ReminderService } from "@/lib/services"

type ReminderHarness = {
  service: ReminderService
  /** The URL that each pending notification opens, in the order of scheduling. */
  listScheduledUrls: () => unknown[]
}

const FOLLOW_UPS = [{ readingId: "id", timeMs: Date.UTC(2100, 0, 1) }]

/** The behaviour that the app needs from any `ReminderService`. */
export function describeReminderContract(
  createHarness: (options: { isGranted: boolean }) => ReminderHarness,
): void {
  async function scheduleReminders(isGranted: boolean): Promise<ReminderHarness> {
    const harness = createHarness({ isGranted })
    await harness.service.schedule("daily", "08:00", FOLLOW_UPS)
    return harness
  }

  describe("the ReminderService contract", () => {
    it.each([true, false])("resolves a permission request with %s", async isGranted => {
      expect(await createHarness({ isGranted }).service.requestPermission()).toBe(isGranted)
    })

    it("links the reminder to a new reading and a follow-up to its reading", async () => {
      const { listScheduledUrls } = await scheduleReminders(true)

      expect(listScheduledUrls()).toEqual(["duskleaf://reading/new", "duskleaf://reading/id"])
    })

    it("replaces the previous schedule", async () => {
      const { service, listScheduledUrls } = await scheduleReminders(true)

      await service.schedule("weekly", "21:00")

      expect(listScheduledUrls()).toEqual(["duskleaf://reading/new"])
    })

    it("schedules nothing without the permission", async () => {
      expect((await scheduleReminders(false)).listScheduledUrls()).toEqual([])
    })

    it("cancels every notification, also of a schedule that is still being applied", async () => {
      const { service, listScheduledUrls } = await scheduleReminders(true)

      await Promise.all([service.schedule("weekly", "21:00", FOLLOW_UPS), service.cancelAll()])

      expect(listScheduledUrls()).toEqual([])
    })
  })
}
