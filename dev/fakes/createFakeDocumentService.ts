import type { DocumentService, InputFile } from "@/lib/services"

import { createMemoryInputFile } from "./createMemoryInputFile"

type WrittenFile = { name: string; bytes: Uint8Array }
type SharedFile = WrittenFile & { mimeType: string }
type PdfRequest = { name: string; html: string }

export interface FakeDocumentService extends DocumentService {
  /** Sets the result of the next `pickFile`. Without one, the pick is cancelled. */
  setNextPickedFile(name: string, content: Uint8Array | string): void
  /** The files that were closed and not discarded, PDF files included. */
  getWrittenFiles(): WrittenFile[]
  getSharedFiles(): SharedFile[]
  getSharedTexts(): string[]
  getSavedFiles(): WrittenFile[]
  getPdfRequests(): PdfRequest[]
}

export function createFakeDocumentService(): FakeDocumentService {
  const filesByUri = new Map<string, WrittenFile>()
  const sharedFiles: SharedFile[] = []
  const sharedTexts: string[] = []
  const savedFiles: WrittenFile[] = []
  const pdfRequests: PdfRequest[] = []
  let nextPickedFile: InputFile | null = null

  function storeFile(name: string, bytes: Uint8Array): string {
    filesByUri.set(getUri(name), { name, bytes })
    return getUri(name)
  }

  function getFile(uri: string): WrittenFile {
    const file = filesByUri.get(uri)
    if (!file) throw new Error(`No file exists at uri "${uri}"`)
    return file
  }

  return {
    async pickFile() {
      const file = nextPickedFile
      nextPickedFile = null
      return file
    },
    async createFile(name) {
      const chunks: Uint8Array[] = []
      return {
        async appendBytes(bytes) {
          chunks.push(new Uint8Array(bytes))
        },
        close: async () => storeFile(name, new Uint8Array(Buffer.concat(chunks))),
        async discard() {
          filesByUri.delete(getUri(name))
        },
      }
    },
    async createPdf(name, html) {
      pdfRequests.push({ name, html })
      return storeFile(name, new TextEncoder().encode("%PDF-1.7"))
    },
    async shareFile(uri, mimeType) {
      sharedFiles.push({ ...getFile(uri), mimeType })
    },
    async shareText(text) {
      sharedTexts.push(text)
    },
    async saveFiles(uris) {
      savedFiles.push(...uris.map(getFile))
      return true
    },
    deleteTemporaryFiles: async () => filesByUri.clear(),
    readAssetBytes: async () => new TextEncoder().encode("asset"),
    setNextPickedFile(name, content) {
      nextPickedFile = createMemoryInputFile(name, content)
    },
    getWrittenFiles: () => [...filesByUri.values()],
    getSharedFiles: () => sharedFiles,
    getSharedTexts: () => sharedTexts,
    getSavedFiles: () => savedFiles,
    getPdfRequests: () => pdfRequests,
  }
}

function getUri(fileName: string): string {
  return `memory://documents/${fileName}`
}
