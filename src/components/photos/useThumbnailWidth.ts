import { useContentWidth } from "@/lib/theme/layout"

/** In points; equal to the class `gap-2`. */
const THUMBNAIL_GAP = 8

export function useThumbnailWidth(columnCount: number): number {
  return Math.floor((useContentWidth() - (columnCount - 1) * THUMBNAIL_GAP) / columnCount)
}
