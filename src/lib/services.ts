import { createContext, use, type ComponentType } from "react"

import type { ApiSchemas } from "./api/types"
import type { SqlConnection } from "./database/createDatabase"
import type { KeyValueStorage } from "./utils/keyValueStorage"

type Unsubscribe = () => void

export interface Clock {
  getNow(): Date
  /** Calls `listener` when the time may have jumped, such as on a return to the foreground. */
  subscribe(listener: () => void): Unsubscribe
}

export interface Connectivity {
  isOnline(): Promise<boolean>
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export type LogSource =
  "render" | "uncaught" | "fatal" | "unhandledRejection" | "query" | "mutation" | "sync"

/** The local error log. No method takes free text, so no caller can put the user's data in it. */
export interface Logger {
  /** Never throws. */
  logError(source: LogSource, error: unknown): void
  readLog(): string
  clearLog(): void
}

export type Plan = "monthly" | "yearly"

export type Entitlement = {
  isPremium: boolean
  plan: Plan | null
  state: "none" | "trial" | "active" | "grace" | "expired"
  /** An ISO 8601 instant. */
  expiresAt: string | null
  trialUsed: boolean
}

export type Product = {
  plan: Plan
  localizedPrice: string
  localizedMonthlyPrice: string
  isTrialEligible: boolean
}

/** Every method rejects with a `BillingError` on failure. */
export interface BillingService {
  getProducts(): Promise<Product[]>
  purchase(plan: Plan): Promise<Entitlement>
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
}

export type FollowUpReminder = { readingId: string; timeMs: number }

export interface ReminderService {
  requestPermission(): Promise<boolean>
  /** Replaces all scheduled reminders. `time` is a wall-clock "HH:mm". */
  schedule(
    pace: ApiSchemas["ProfileContent"]["pace"],
    time: string,
    followUps?: FollowUpReminder[],
  ): Promise<void>
  cancelAll(): Promise<void>
}

/** Holds the latest URL that opened the app, from a link or a notification, until it is taken. */
export interface LinkService {
  takePendingUrl(): string | null
  subscribe(onPendingUrl: () => void): Unsubscribe
}

export interface SystemSettings {
  /**
   * Never prompts. False while the user has not been asked. `wasRequested` reports a request by an
   * earlier process, which Android does not.
   */
  isNotificationPermissionDenied(options: { wasRequested: boolean }): Promise<boolean>
  openAppSettings(): Promise<void>
}

export type PhotoSource = "camera" | "gallery"
export type PhotoPickResult = { status: "denied" } | { status: "granted"; uris: string[] }

export interface PhotoPicker {
  /** `uris` is empty when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>
  /** The result of a pick during which the system closed the app, once. Null if it was lost. */
  getPendingUris(): Promise<string[] | null>
}

export type ImageSize = { width: number; height: number }
export type JpegImage = ImageSize & { bytes: Uint8Array }

/**
 * An upright rectangle over an image that is turned clockwise by `rotation` radians. `x` and `y`
 * are the offset of the rectangle's centre from the image's, in the pixels of `measureImage`.
 */
export type CropRegion = ImageSize & { x: number; y: number; rotation: number }

export interface ImageEncoder {
  /** Always re-encodes, which removes metadata, and never upscales. `maxEdge` is in pixels. */
  encodeJpeg(uri: string, maxEdge: number): Promise<JpegImage>
  /** The size at which `cropJpeg` decodes the image, with its EXIF orientation applied. */
  measureImage(uri: string): Promise<ImageSize>
  /** `output.quality` is from 0 to 1. */
  cropJpeg(
    uri: string,
    region: CropRegion,
    output: ImageSize & { quality: number },
  ): Promise<JpegImage>
}

type PhotoFile = { photoId: string; modifiedAt: Date }

/** Photo files by photo id. `getUri` and `readBytes` return null for a file that is absent. */
export interface PhotoFileStorage {
  getUri(photoId: string): Promise<string | null>
  readBytes(photoId: string): Promise<Uint8Array | null>
  /** Atomic: an interrupted write leaves no file under `photoId`. */
  writeBytes(photoId: string, bytes: Uint8Array): Promise<void>
  listFiles(): Promise<PhotoFile[]>
  deleteFile(photoId: string): Promise<void>
}

export interface InputFile {
  name: string
  byteCount: number
  readBytes(offset: number, length: number): Promise<Uint8Array>
}

export interface OutputFile {
  appendBytes(bytes: Uint8Array): Promise<void>
  /** Returns the URI of the complete file. */
  close(): Promise<string>
  discard(): Promise<void>
}

export type PaperSize = "a4" | "letter"

export interface DocumentService {
  /** Returns a copy that no other app can change, or null when the user cancels. */
  pickFile(): Promise<InputFile | null>
  createFile(fileName: string): Promise<OutputFile>
  /** Returns the URI of the PDF file. */
  createPdf(fileName: string, html: string, paperSize: PaperSize): Promise<string>
  /** Also resolves when the user cancels, which neither platform's module reports. */
  shareFile(uri: string, mimeType: string): Promise<void>
  shareText(text: string): Promise<void>
  /** Copies into a directory that the user picks, and replaces no file. False if the user cancels. */
  saveFiles(uris: string[]): Promise<boolean>
  /** Deletes every created file and every copy of a picked file or photo, also of earlier runs. */
  deleteTemporaryFiles(): Promise<void>
  /** Reads a bundled asset, such as a font, given the value that importing it yields. */
  readAssetBytes(assetModule: number): Promise<Uint8Array>
}

export interface DeviceAuthentication {
  /** False when the device has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>
  authenticateUser(promptMessage: string): Promise<boolean>
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>
}

export type OAuthProvider = "apple" | "google"
type OAuthCredential = { idToken: string; nonce: string }

export interface OAuthService {
  /** The providers that have a client id. */
  providers: OAuthProvider[]
  /** Returns null when the user cancels. */
  requestCredential(provider: OAuthProvider): Promise<OAuthCredential | null>
}

export type DateTimePickerProps = {
  mode: "date" | "time" | "datetime"
  title: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

/** A document whose URL is missing or empty has no link. */
export type LegalUrls = { terms?: string; privacy?: string }

/** Everything that the app needs from the device. An entry point builds it and passes it to App. */
export type Services = {
  /** Null in a build that has no server. */
  apiUrl: string | null
  legalUrls: LegalUrls
  openSqlConnection: () => Promise<SqlConnection>
  keyValueStorage: KeyValueStorage
  secureStorage: KeyValueStorage
  clock: Clock
  connectivity: Connectivity
  logger: Logger
  billing: BillingService
  reminders: ReminderService
  links: LinkService
  systemSettings: SystemSettings
  photoPicker: PhotoPicker
  imageEncoder: ImageEncoder
  photoFiles: PhotoFileStorage
  documents: DocumentService
  deviceAuthentication: DeviceAuthentication
  oauth: OAuthService
  /** A modal picker that is open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error("useServices was called outside ServicesContext")
  return services
}
