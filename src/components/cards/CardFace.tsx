import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"

import { getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { usePhotoUri } from "@/lib/photos/queries"

import { ArtFace, ReversedMarker, type FaceProps } from "./ArtFace"
import { FaceFrame } from "./FaceFrame"

/**
 * The user's photo of the card if it has a `photoId`, and generated art otherwise. Decorative: the
 * control or text beside it carries the card's accessible name.
 */
export function CardFace(props: FaceProps) {
  const { photoId } = props
  return photoId ? <PhotoFace {...props} photoId={photoId} /> : <ArtFace {...props} />
}

function PhotoFace(props: FaceProps & { photoId: string }) {
  const { photoId, width, reversed, style } = props
  const { data: uri, isPending } = usePhotoUri(photoId)

  // Sync has not downloaded the file yet.
  if (!uri && !isPending) return <ArtFace {...props} />

  return (
    <FaceFrame width={width} className="bg-surface-muted" style={style}>
      {uri && (
        <View className="flex-1 overflow-hidden" style={{ borderRadius: getCardRadius(width) }}>
          <Image
            source={{ uri }}
            recyclingKey={photoId}
            // A disk cache would keep a copy of the photo after its file is deleted.
            cachePolicy="memory"
            style={[StyleSheet.absoluteFill, reversed && { transform: [{ rotate: "180deg" }] }]}
          />
          {reversed && (
            <View className="absolute inset-0">
              <ReversedMarker width={width} />
            </View>
          )}
        </View>
      )}
    </FaceFrame>
  )
}
