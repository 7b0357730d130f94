import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"

import { getCardHeight, getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { usePhotoUri } from "@/lib/photos/queries"

import { ArtFace, ReversedMarker, type FaceProps } from "./ArtFace"

/**
 * The user's photo of the card if it has a `photoId`, and generated art otherwise. Decorative: the
 * control or text beside it carries the card's accessible name.
 */
export function CardFace(props: FaceProps) {
  const { width, photoId } = props

  return (
    <View
      aria-hidden
      className="pointer-events-none bg-surface-muted shadow-card"
      style={{ width, height: getCardHeight(width), borderRadius: getCardRadius(width) }}
    >
      {photoId ? <PhotoFace {...props} photoId={photoId} /> : <ArtFace {...props} />}
    </View>
  )
}

function PhotoFace(props: FaceProps & { photoId: string }) {
  const { photoId, width, reversed } = props
  const { data: uri, isPending } = usePhotoUri(photoId)

  if (isPending) return null
  // Sync has not downloaded the file yet.
  if (!uri) return <ArtFace {...props} />

  return (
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
  )
}
