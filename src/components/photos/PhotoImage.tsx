import { Image } from "expo-image"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { usePhotoUri } from "@/lib/photos/queries"
import { Hourglass } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type PhotoImageProps = {
  photoId: string
  /** Sets the size and the corners. */
  className: string
  contentFit?: "cover" | "contain"
  /** Keeps the full resolution. Otherwise the photo is decoded at the size of the view. */
  isZoomable?: boolean
  /** Replaces the label that is shown while the file is absent. */
  placeholder?: ReactNode
}

/** Decorative: the control or text beside it carries the accessible name. */
export function PhotoImage({
  photoId,
  className,
  contentFit = "cover",
  isZoomable = false,
  placeholder,
}: PhotoImageProps) {
  const { data: uri, isPending } = usePhotoUri(photoId)

  return (
    <View
      aria-hidden={Boolean(uri)}
      className={mergeClassNames(
        "pointer-events-none items-center justify-center overflow-hidden bg-surface-muted",
        className,
      )}
    >
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          contentFit={contentFit}
          allowDownscaling={!isZoomable}
          // A disk cache would keep a copy of the photo after its file is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !isPending && (placeholder ?? <AbsentPhotoLabel />)}
    </View>
  )
}

function AbsentPhotoLabel() {
  const { t } = useTranslation()

  return (
    <View className="items-center gap-1 px-1.5">
      <Icon icon={Hourglass} tone="muted" size={20} />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="text-center"
      >
        {t("sync.absentPhoto")}
      </Text>
    </View>
  )
}
