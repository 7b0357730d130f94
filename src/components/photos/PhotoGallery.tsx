import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"

import { listFaceTargets } from "@/lib/photos/faceTargets"
import type { ResolvedDrawnCard } from "@/lib/records/collection"
import type { Photo } from "@/lib/records/schemas/fields"

import { CardFacesButton } from "./CardFacesButton"
import { PhotoThumbnail, useThumbnailWidth } from "./PhotoThumbnail"

type PhotoGalleryProps = {
  photos: Photo[]
  /** A reading's cards, whose faces can be cut from `photos`. */
  cards?: ResolvedDrawnCard[]
}

/** Fills the screen's content width. */
export function PhotoGallery({ photos, cards = [] }: PhotoGalleryProps) {
  const navigation = useNavigation()
  // Four photos in three columns would leave one alone in its row.
  const columnCount = photos.length === 4 ? 2 : Math.min(photos.length, 3)
  const width = useThumbnailWidth(columnCount)
  const size = { width, height: columnCount === 3 ? width : width * 0.75 }
  const targets = listFaceTargets(cards)
  const [firstPhoto] = photos

  // Of several photos, the user first chooses one in the viewer.
  function startCrop(uri: string) {
    if (photos.length === 1) navigation.navigate("CardPhoto", { uri, targets })
    else navigation.navigate("PhotoViewer", { photos, initialIndex: 0, targets })
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {photos.map(photo => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            photos={photos}
            targets={targets}
            size={size}
          />
        ))}
      </View>
      {firstPhoto && targets.length > 0 && (
        <CardFacesButton
          variant="ghost"
          className="-ml-2 self-start"
          photoId={firstPhoto.id}
          cardCount={targets.length}
          onPress={startCrop}
        />
      )}
    </View>
  )
}
