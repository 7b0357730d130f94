import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"

import { EmptyState } from "@/components/ui/EmptyState"
import { useZoomGesture } from "@/lib/photos/useZoomGesture"
import { getZoomBounds, type Size } from "@/lib/photos/zoom"
import type { Photo } from "@/lib/records/schemas/fields"
import { ImageOff } from "@/lib/theme/icons"

import { PhotoImage } from "./PhotoImage"

type ZoomablePhotoProps = {
  photo: Photo
  viewport: Size
  isZoomed: boolean
  onZoomChange: (isZoomed: boolean) => void
}

export function ZoomablePhoto({ photo, viewport, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { t } = useTranslation()
  const bounds = getZoomBounds(photo, viewport)
  const { gesture, style } = useZoomGesture({ bounds, isZoomed, onZoomChange })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="overflow-hidden" style={viewport}>
        <Animated.View style={[viewport, style]}>
          <PhotoImage
            photoId={photo.id}
            contentFit="contain"
            isZoomable
            className="flex-1 bg-transparent"
            placeholder={
              <EmptyState icon={ImageOff} title={t("photos.missing")} className="px-5" />
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
