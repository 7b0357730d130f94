import { Asset } from "expo-asset"

import type { DocumentService } from "@/lib/services"

import { pickBrowserFiles } from "./browserPickers"

/** Sharing downloads the file. A page cannot write a PDF, so sharing one opens the print dialog. */
export function createBrowserDocumentService(): DocumentService {
  const shareHandlersByUri = new Map<string, () => void>()

  return {
    async pickFile() {
      const [file] = await pickBrowserFiles()
      if (!file) return null
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      }
    },
    async createFile(fileName) {
      const chunks: Blob[] = []
      return {
        async appendBytes(bytes) {
          chunks.push(new Blob([new Uint8Array(bytes)]))
        },
        async close() {
          const uri = URL.createObjectURL(new Blob(chunks))
          shareHandlersByUri.set(uri, () => downloadFile(fileName, uri))
          return uri
        },
        async discard() {
          chunks.length = 0
        },
      }
    },
    async createPdf(fileName, html) {
      const uri = `print:${fileName}`
      shareHandlersByUri.set(uri, () => printHtml(html))
      return uri
    },
    async shareFile(uri) {
      const handleShare = shareHandlersByUri.get(uri)
      if (!handleShare) throw new Error(`No file exists at uri "${uri}"`)
      handleShare()
    },
    async deleteTemporaryFiles() {
      for (const uri of shareHandlersByUri.keys()) URL.revokeObjectURL(uri)
      shareHandlersByUri.clear()
    },
    async readAssetBytes(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri)
      return new Uint8Array(await response.arrayBuffer())
    },
  }
}

function downloadFile(fileName: string, uri: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click()
}

function printHtml(html: string): void {
  document.getElementById("print-frame")?.remove()
  const frame = document.createElement("iframe")
  Object.assign(frame, { id: "print-frame", srcdoc: html })
  // A frame with `display: none` would not load its fonts.
  frame.style.cssText = "position: fixed; visibility: hidden"
  frame.onload = async () => {
    await frame.contentDocument?.fonts.ready
    frame.contentWindow?.print()
  }
  document.body.append(frame)
}
