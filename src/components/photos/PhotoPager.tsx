import { useState } from "react"
import { View } from "react-native"
import { FlatList } from "react-native-gesture-handler"

import type { Size } from "@/lib/photos/zoom"
import type { Photo } from "@/lib/records/schemas/fields"

import { ZoomablePhoto } from "./ZoomablePhoto"

type PhotoPagerProps = {
  photos: Photo[]
  initialIndex: number
  onIndexChange: (index: number) => void
}

export function PhotoPager({ photos, initialIndex, onIndexChange }: PhotoPagerProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 })
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null)
  const { width } = viewport

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedPhotoId === null}
          data={photos}
          initialScrollIndex={initialIndex}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          onScroll={event => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item: photo }) => (
            <ZoomablePhoto
              photo={photo}
              viewport={viewport}
              isZoomed={photo.id === zoomedPhotoId}
              onZoomChange={isZoomed => setZoomedPhotoId(isZoomed ? photo.id : null)}
            />
          )}
        />
      )}
    </View>
  )
}
