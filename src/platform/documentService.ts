import { Asset } from "expo-asset"
import { File } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import type { DocumentService } from "@/lib/services"

import { createInputFile, createOutputFile } from "./documentFiles"
import { saveFiles } from "./saveFiles"
import {
  createTemporaryDirectory,
  deleteTemporaryFiles,
  storeTemporaryFile,
} from "./temporaryFiles"

/** In points. */
const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } }

// Only iOS reads `margins`; Android takes them from the HTML's @page rule, and
// would scale the text by the system's font size without `textZoom`.
const PAGE_OPTIONS = {
  margins: { top: 51, right: 51, bottom: 51, left: 51 },
  textZoom: 100,
}

export const documentService: DocumentService = {
  async pickFile() {
    // No MIME type filter: file providers label CSV and ZIP files inconsistently.
    const pick = await File.pickFileAsync({ mimeTypes: ["*/*"] })
    return pick.canceled ? null : createInputFile(await storeTemporaryFile(pick.result))
  },
  createFile: async fileName => createOutputFile(new File(createTemporaryDirectory(), fileName)),
  async createPdf(fileName, html, paperSize) {
    const { uri } = await printToFileAsync({ ...PAGE_OPTIONS, ...PAGE_SIZES[paperSize], html })
    const namedFile = new File(createTemporaryDirectory(), fileName)
    await new File(uri).move(namedFile)
    return namedFile.uri
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message })
  },
  saveFiles,
  deleteTemporaryFiles,
  async readAssetBytes(assetModule) {
    const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync()
    return new File(localUri ?? uri).bytes()
  },
}
