import type { TFunction } from "i18next"

import type { Language } from "@/lib/i18n/languages"
import type { PaperSize } from "@/lib/services"
import type { ColorToken } from "@/lib/theme/tokens"
import type { DateFormatter } from "@/lib/time/dateFormatter"

export type EmbeddedPhoto = { dataUri: string; width: number; height: number }
export type EmbeddedFont = { family: string; weight: number; style: string; dataUri: string }

export type PdfOptions = {
  t: TFunction
  language: Language
  dateFormatter: DateFormatter
  getColor: (token: ColorToken) => string
  penName: string
  paperSize: PaperSize
}

export type TemplateContext = PdfOptions & {
  fonts: EmbeddedFont[]
  /** The photos of readings and of cards. */
  photosById: Map<string, EmbeddedPhoto>
  /** The distinct faces of one document, which rendering collects. */
  faces: Map<string, { id: string; html: string }>
}
