import { Asset } from "expo-asset"
import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

import type { DocumentService } from "@/lib/services"

import { createInputFile, createOutputFile } from "./documentFiles"

// A4 in points. Only iOS reads `margins`; Android takes them from the HTML's @page rule, and
// would scale the text by the system's font size without `textZoom`.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 51, right: 51, bottom: 51, left: 51 },
  textZoom: 100,
}

export function createDocumentService(): DocumentService {
  return {
    async pickFile() {
      // No MIME type filter: file providers label CSV and ZIP files inconsistently.
      const pick = await File.pickFileAsync({ mimeTypes: ["*/*"] })
      if (pick.canceled) return null
      // An Android content URI hides the file name and may not support seeking, unlike a copy.
      const directory = createTemporaryDirectory()
      await pick.result.copy(directory)
      const [copy] = directory.list()
      if (!(copy instanceof File)) throw new Error(`Copying "${pick.result.uri}" created no file`)
      return createInputFile(copy)
    },
    createFile: async fileName => createOutputFile(new File(createTemporaryDirectory(), fileName)),
    async createPdf(fileName, html) {
      const { uri } = await printToFileAsync({ ...PAGE_OPTIONS, html })
      const namedFile = new File(createTemporaryDirectory(), fileName)
      await new File(uri).move(namedFile)
      return namedFile.uri
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async deleteTemporaryFiles() {
      const rootDirectory = getRootDirectory()
      if (rootDirectory.exists) rootDirectory.delete()
    },
    async readAssetBytes(assetModule) {
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync()
      return new File(localUri ?? uri).bytes()
    },
  }
}

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, "documents")
}

function createTemporaryDirectory(): Directory {
  const directory = new Directory(getRootDirectory(), randomUUID())
  directory.create({ intermediates: true })
  return directory
}
