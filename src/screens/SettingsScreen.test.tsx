import { screen } from "@testing-library/react-native"
import { Linking, Platform } from "react-native"

import { listOwnerRows } from "@/lib/account/ownerRows"
import { findProfile } from "@/lib/profile/storage"
import { listDecks } from "@/lib/records/collectionStorage"
import { insertDeck, insertReading } from "@test/database"
import { GUEST_SCOPE } from "@test/factories"
import {
  createTestDevice,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  type TestDevice,
} from "@test/renderApp"

async function openSettings(device: TestDevice) {
  await renderApp(device)
  await pressButton("Settings")
}

describe("subscription", () => {
  it.each([
    ["trial", "Free until January 15, 2027. Yearly plan."],
    ["active", "Paid until January 8, 2028. Yearly plan."],
    ["grace", /^Premium continues until January 24, 2027\. Please check your payment/],
    ["expired", "Premium ended on January 7, 2027. Nothing has been deleted."],
  ] as const)("describes the state %s", async (state, expected) => {
    const device = await createTestDevice()
    device.services.billing.setSubscriptionState(state)

    await openSettings(device)

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it("refreshes a stale cache on Check again", async () => {
    const device = await createTestDevice({ isPremium: true })
    device.services.billing.setFailure("unavailable")
    device.services.clock.setTime(new Date("2027-01-12T09:00:00Z"))
    await openSettings(device)
    await screen.findByText("Not confirmed")

    device.services.billing.setFailure(null)
    await pressButton("Check again")

    expect(await screen.findByText("Wanderer · Premium")).toBeOnTheScreen()
  })

  it("opens the subscription page of the platform's store", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined)
    await openSettings(await createTestDevice({ isPremium: true }))

    await pressButton("Manage subscription")

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://apps.apple.com/account/subscriptions",
        android: "https://play.google.com/store/account/subscriptions",
      }),
    )
  })
})

describe("preferences", () => {
  it("keeps the appearance after a restart", async () => {
    const device = await createTestDevice()
    await openSettings(device)
    await pressButton("Appearance, System")
    await pressRadio("Dark")

    await restartApp(device)
    await pressButton("Settings")

    expect(await screen.findByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen()
  })

  it.each([
    ["Deutsch", "Einstellungen"],
    ["Español", "Ajustes"],
    ["Français", "Réglages"],
  ])("translates the screen into %s", async (languageName, expected) => {
    await openSettings(await createTestDevice())

    await pressButton("Language, System")
    await pressRadio(languageName)

    expect(await screen.findByRole("heading", { name: expected })).toBeOnTheScreen()
  })

  it("stores the language in the profile", async () => {
    const device = await createTestDevice()
    await openSettings(device)

    await pressButton("Language, System")
    await pressRadio("Deutsch")
    await screen.findByRole("heading", { name: "Einstellungen" })

    const profile = await findProfile(device.services.keyValueStorage, "guest")
    expect(profile?.content.locale).toBe("de")
  })

  it("reports a failed write and keeps the previous value", async () => {
    const device = await createTestDevice()
    await openSettings(device)
    jest.spyOn(device.services.keyValueStorage, "setItem").mockRejectedValue(new Error("Disk full"))

    await pressButton("Appearance, System")
    await pressRadio("Dark")

    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Appearance, System" })).toBeOnTheScreen()
  })
})

describe("erasing the journal", () => {
  async function openEraseDialog(userId: string | null = null) {
    const device = await createTestDevice()
    await insertReading(device.database, {}, { userId })
    await insertDeck(device.database)
    await openSettings(device)
    await pressButton("Erase my journal")
    return device
  }

  it("empties Home and keeps the used quota", async () => {
    await openEraseDialog()

    await pressButton("Erase everything")
    await screen.findByText("Your journal has been erased.")
    await pressButton("Back")

    expect(await screen.findByText(/^4 of 5 readings left/)).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /The Star/ })).not.toBeOnTheScreen()
  })

  it("erases nothing on Cancel", async () => {
    const { database } = await openEraseDialog()

    await pressButton("Cancel")

    expect(await listDecks(database, GUEST_SCOPE)).toHaveLength(1)
  })

  it("reports a failed write and erases nothing", async () => {
    const { database, services } = await openEraseDialog()
    services.sqlStorage.setFailingStatementPattern(/^insert/)

    await pressButton("Erase everything")

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be fully erased/)
    expect(await listDecks(database, GUEST_SCOPE)).toHaveLength(1)
  })

  it("keeps a signed-out account's reading", async () => {
    const { database } = await openEraseDialog("user")

    await pressButton("Erase everything")
    await screen.findByText("Your journal has been erased.")

    expect(await listOwnerRows(database, "user")).toMatchObject([{ kind: "reading" }])
  })
})
