import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Spinner } from "@/components/ui/Spinner"
import type { Photo } from "@/lib/records/schemas/fields"
import { X } from "@/lib/theme/icons"
import { useContentWidth } from "@/lib/theme/layout"
import { useDoubleTapGuard } from "@/lib/utils/useDoubleTapGuard"

import { PhotoThumbnail, useThumbnailWidth } from "./PhotoThumbnail"

/** In points. Below it, the remove button would reach the centre of a thumbnail. */
const MIN_THREE_COLUMN_WIDTH = 320

type EditablePhotoGridProps = {
  photos: Photo[]
  isAdding: boolean
  onRemove: (photoId: string) => void
}

export function EditablePhotoGrid({ photos, isAdding, onRemove }: EditablePhotoGridProps) {
  const { t } = useTranslation()
  const width = useThumbnailWidth(useContentWidth() < MIN_THREE_COLUMN_WIDTH ? 2 : 3)
  const isRepeatedTap = useDoubleTapGuard()
  const size = { width, height: width }

  function removePhoto(photoId: string) {
    if (!isRepeatedTap()) onRemove(photoId)
  }

  if (photos.length === 0 && !isAdding) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoThumbnail photo={photo} photos={photos} size={size} />
          <Pressable
            role="button"
            aria-label={t("photos.remove", { number: index + 1 })}
            disabled={isAdding}
            onPress={() => removePhoto(photo.id)}
            className="absolute top-0 right-0 size-11 items-end p-1.5 active:opacity-60"
          >
            <View className="rounded-full bg-hero-edge/85 p-1.5">
              <Icon icon={X} tone="onHero" size={15} />
            </View>
          </Pressable>
        </View>
      ))}
      {isAdding && (
        <View className="items-center justify-center rounded-control bg-surface-muted" style={size}>
          <Spinner label={t("photos.adding")} />
        </View>
      )}
    </View>
  )
}
