import * as Notifications from "expo-notifications"
import { Linking } from "react-native"

import { createLinkService } from "./linkService"

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}))

const LINK_URL = "duskleaf://reading/new"
const RESPONSE = {
  notification: { request: { content: { data: { url: LINK_URL } } } },
} as unknown as Notifications.NotificationResponse

const vendor = jest.mocked(Notifications)

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null)
})

it("returns the URL of the notification that started the app once", () => {
  vendor.getLastNotificationResponse.mockReturnValueOnce(RESPONSE)

  const links = createLinkService()

  expect([links.takePendingUrl(), links.takePendingUrl()]).toEqual([LINK_URL, null])
})

it("holds the URL of a notification that is tapped later", () => {
  const links = createLinkService()

  vendor.addNotificationResponseReceivedListener.mock.lastCall![0](RESPONSE)

  expect(links.takePendingUrl()).toBe(LINK_URL)
})

it("notifies a subscriber of the link that started the app", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_URL)
  const links = createLinkService()

  await new Promise<void>(resolve => links.subscribe(resolve))

  expect(links.takePendingUrl()).toBe(LINK_URL)
})
