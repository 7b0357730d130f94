import { Image } from "expo-image"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { PixelRatio, StyleSheet, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"

import { CARD_HEIGHT, CARD_WIDTH, getCardRadius } from "@/lib/cards/art/drawing/geometry"
import { useCropGesture } from "@/lib/photos/useCropGesture"
import { fitSize, type Size } from "@/lib/photos/zoom"
import type { CropRegion } from "@/lib/services"
import { useColorToken } from "@/lib/theme/colorTokens"
import { buildRectanglePath } from "@/lib/theme/paths"

/** The frame's largest size as fractions of the viewport. The rest shows the neighbouring cards. */
const FRAME_RATIOS = { width: 0.6, height: 0.86 }

type CropViewportProps = {
  uri: string
  /** In pixels. */
  imageSize: Size
  region: SharedValue<CropRegion>
}

/** Fills its parent with the image, behind a fixed card-shaped frame. */
export function CropViewport(props: CropViewportProps) {
  const { t } = useTranslation()
  const [viewport, setViewport] = useState<Size | null>(null)

  return (
    <View
      accessible
      role="img"
      aria-label={t("photos.crop.frame")}
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport && viewport.height > 0 && <FramedImage {...props} viewport={viewport} />}
    </View>
  )
}

function FramedImage({ uri, imageSize, region, viewport }: CropViewportProps & { viewport: Size }) {
  const frame = fitSize(
    { width: CARD_WIDTH, height: CARD_HEIGHT },
    { width: viewport.width * FRAME_RATIOS.width, height: viewport.height * FRAME_RATIOS.height },
  )
  const gesture = useCropGesture(region, imageSize, { viewport, frameWidth: frame.width })
  // expo-image decodes at the size of its view, so a 50-megapixel file takes only `imageSize`.
  const pixelRatio = PixelRatio.get()
  const width = imageSize.width / pixelRatio
  const height = imageSize.height / pixelRatio
  const position = { left: (viewport.width - width) / 2, top: (viewport.height - height) / 2 }

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, width: regionWidth, rotation } = region.get()
    const pointsPerPixel = frame.width / regionWidth
    return {
      transform: [
        { translateX: -x * pointsPerPixel },
        { translateY: -y * pointsPerPixel },
        { rotate: `${rotation.toFixed(5)}rad` },
        { scale: pointsPerPixel * pixelRatio },
      ],
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={viewport}>
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Animated.View style={[{ position: "absolute", width, height, ...position }, imageStyle]}>
            <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          </Animated.View>
          <FrameMask frame={frame} viewport={viewport} />
        </View>
      </View>
    </GestureDetector>
  )
}

function FrameMask({ frame, viewport }: { frame: Size; viewport: Size }) {
  const maskColor = useColorToken("background")
  const outlineColor = useColorToken("gold")
  const framePath = buildRectanglePath(
    [(viewport.width - frame.width) / 2, (viewport.height - frame.height) / 2],
    frame.width,
    frame.height,
    getCardRadius(frame.width),
  )

  return (
    <Svg {...viewport} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${viewport.width}V${viewport.height}H0z${framePath}`}
        fillRule="evenodd"
        fill={maskColor}
        fillOpacity={0.6}
      />
      <Path d={framePath} fill="none" stroke={outlineColor} strokeWidth={2} />
    </Svg>
  )
}
