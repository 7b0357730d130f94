import { View } from "react-native"

import type { Photo } from "@/lib/records/schemas/fields"

import { PhotoThumbnail, useThumbnailWidth } from "./PhotoThumbnail"

type PhotoGalleryProps = { photos: Photo[] }

/** Fills the screen's content width. */
export function PhotoGallery({ photos }: PhotoGalleryProps) {
  // Four photos in three columns would leave one alone in its row.
  const columnCount = photos.length === 4 ? 2 : Math.min(photos.length, 3)
  const width = useThumbnailWidth(columnCount)
  const size = { width, height: columnCount === 3 ? width : width * 0.75 }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(photo => (
        <PhotoThumbnail key={photo.id} photo={photo} photos={photos} size={size} />
      ))}
    </View>
  )
}
