import { createPhoneServices } from "./createPhoneServices"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/datetimepicker", () => ({}))
jest.mock("expo-notifications", () => ({}))

it.each([
  ["https://api.example.com/", "https://api.example.com"],
  ["", null],
  [undefined, null],
])("normalizes the apiUrl %j to %j", (apiUrl, expectedApiUrl) => {
  const services = createPhoneServices({ apiUrl, oauthClientIds: {}, legalUrls: {} })

  expect(services.apiUrl).toBe(expectedApiUrl)
})
