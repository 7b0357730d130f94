import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import type { FaceTarget } from "@/lib/photos/faceTargets"
import { usePhotoUri } from "@/lib/photos/queries"
import type { Size } from "@/lib/photos/zoom"
import type { Photo } from "@/lib/records/schemas/fields"
import { useContentWidth } from "@/lib/theme/layout"

import { PhotoImage } from "./PhotoImage"

type PhotoThumbnailProps = {
  photo: Photo
  /** The photos that the viewer pages through, `photo` among them. */
  photos: Photo[]
  /** The cards whose faces the viewer offers to cut from a photo. */
  targets?: FaceTarget[]
  size: Size
}

/** In points; equal to the class `gap-2`. */
const THUMBNAIL_GAP = 8

export function PhotoThumbnail({ photo, photos, targets, size }: PhotoThumbnailProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const index = photos.indexOf(photo)
  const position = t("photos.position", { number: index + 1, total: photos.length })
  const isAbsent = usePhotoUri(photo.id).data === null

  return (
    <Pressable
      role="button"
      aria-label={isAbsent ? `${position}, ${t("sync.absentPhoto")}` : position}
      onPress={() => navigation.navigate("PhotoViewer", { photos, initialIndex: index, targets })}
      className="active:opacity-75"
      style={size}
    >
      <PhotoImage photoId={photo.id} className="flex-1 rounded-control" />
    </Pressable>
  )
}

export function useThumbnailWidth(columnCount: number): number {
  return Math.floor((useContentWidth() - (columnCount - 1) * THUMBNAIL_GAP) / columnCount)
}
