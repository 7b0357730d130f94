import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"

import { buildPhotoOverlayArt } from "@/lib/cards/art/cardArt"
import { getCardRadius, getFaceDetail } from "@/lib/cards/art/drawing/geometry"
import { usePhotoUri } from "@/lib/photos/queries"
import { useColorResolver } from "@/lib/theme/colorTokens"

import { ArtFace, type FaceProps } from "./ArtFace"
import { ArtSvg } from "./ArtSvg"
import { buildFaceStyle } from "./faceStyles"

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
  const getColor = useColorResolver()

  // Sync has not downloaded the file yet.
  if (!uri && !isPending) return <ArtFace {...props} />

  return (
    <View aria-hidden className="bg-surface-muted" style={[buildFaceStyle(width, getColor), style]}>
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
              <ArtSvg
                art={buildPhotoOverlayArt({ reversed }, getFaceDetail(width))}
                width={width}
              />
            </View>
          )}
        </View>
      )}
    </View>
  )
}
