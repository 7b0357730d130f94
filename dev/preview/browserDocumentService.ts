import { Asset } from "expo-asset"

import type { DocumentService } from "@/lib/services"

import { pickBrowserFiles } from "./browserPickers"

/** Sharing and saving download the file. A page cannot write a PDF, so it opens the print dialog. */
export function createBrowserDocumentService(): DocumentService {
  const shareHandlersByUri = new Map<string, () => void | Promise<void>>()

  async function shareFile(uri: string): Promise<void> {
    const handleShare = shareHandlersByUri.get(uri)
    if (!handleShare) throw new Error(`No file exists at uri "${uri}"`)
    await handleShare()
  }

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
    shareFile,
    async shareText(text) {
      downloadFile("Duskleaf.txt", `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`)
    },
    async saveFiles(uris) {
      for (const uri of uris) await shareFile(uri)
      return true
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

async function printHtml(html: string): Promise<void> {
  document.getElementById("print-frame")?.remove()
  const frame = document.createElement("iframe")
  Object.assign(frame, { id: "print-frame", srcdoc: html })
  // A frame with `display: none` would not load its fonts.
  frame.style.cssText = "position: fixed; visibility: hidden"
  await new Promise(resolve => {
    frame.onload = resolve
    document.body.append(frame)
  })
  await frame.contentDocument?.fonts.ready
  frame.contentWindow?.print()
}
