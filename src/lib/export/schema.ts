export type ExportedFile = {
  uri: string
  name: string
  mimeType: string
  /** The photos that were left out, because this device has no readable file for them. */
  missingPhotoCount: number
}
