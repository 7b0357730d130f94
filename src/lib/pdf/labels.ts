import type { TFunction } from "i18next"

import type { Volume } from "./schema"

export function getVolumeLabel({ year, partNumber }: Volume, t: TFunction): string {
  if (year === null) return t("exporting.pdf.wholeJournal")
  return partNumber === null ? year : t("exporting.pdf.yearPart", { year, partNumber })
}
