import type { TFunction } from "i18next"

import type { Language } from "@/lib/i18n/languages"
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
}

export type TemplateContext = PdfOptions & {
  fonts: EmbeddedFont[]
  photosById: Map<string, EmbeddedPhoto>
  cardPhotosById: Map<string, EmbeddedPhoto>
}

/** The readings of one PDF. */
export type PdfPart = {
  /** Null for the whole journal. */
  year: string | null
  /** Starts at 1. Null unless the year is too large for one PDF. */
  partNumber: number | null
  recordRowIds: number[]
}
