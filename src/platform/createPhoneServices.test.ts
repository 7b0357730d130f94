import { Linking } from "react-native"

import { createPhoneServices } from "./createPhoneServices"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/datetimepicker", () => ({}))
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}))

jest.mocked(Linking.getInitialURL).mockResolvedValue(null)

it.each([
  ["https://api.example.com/", "https://api.example.com"],
  ["", null],
  [undefined, null],
])("normalizes the apiUrl %j to %j", (apiUrl, expectedApiUrl) => {
  const services = createPhoneServices({ apiUrl, oauthClientIds: {}, legalUrls: {} })

  expect(services.apiUrl).toBe(expectedApiUrl)
})

it.each([
  ["https://api.example.com/", "", "https://api.example.com/privacy"],
  ["https://api.example.com", "https://example.com/legal", "https://example.com/legal"],
  ["", "", undefined],
])("resolves the apiUrl %j and the privacy URL %j to %j", (apiUrl, privacy, expected) => {
  const services = createPhoneServices({ apiUrl, oauthClientIds: {}, legalUrls: { privacy } })

  expect(services.legalUrls.privacy).toBe(expected)
})
