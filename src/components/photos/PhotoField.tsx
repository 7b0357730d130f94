import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { usePhotoField, type PhotoFieldOptions } from "@/lib/photos/usePhotoField"
import { Camera, ImagePlus } from "@/lib/theme/icons"

import { EditablePhotoGrid } from "./EditablePhotoGrid"
import { PhotoErrorNotice } from "./PhotoErrorNotice"

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "gallery", icon: ImagePlus },
] as const

type PhotoFieldProps = PhotoFieldOptions & {
  /** Further chips, shown after Camera and Gallery. */
  children?: ReactNode
}

export function PhotoField({ children, ...options }: PhotoFieldProps) {
  const { t } = useTranslation()
  const { isAdding, errorCode, addPhotos, removePhoto } = usePhotoField(options)
  const isFull = options.photos.length >= options.maxCount

  return (
    <View className="gap-2">
      <EditablePhotoGrid photos={options.photos} isAdding={isAdding} onRemove={removePhoto} />
      {isFull && (
        <Text variant="caption" tone="muted">
          {t("photos.limitReached", { limit: options.maxCount })}
        </Text>
      )}
      {errorCode && <PhotoErrorNotice errorCode={errorCode} />}
      <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
        {SOURCES.map(({ source, icon }) => (
          <Chip
            key={source}
            icon={icon}
            label={t(`photos.sources.${source}`)}
            isDisabled={isFull || isAdding}
            onPress={() => addPhotos(source)}
          />
        ))}
        {children}
      </View>
    </View>
  )
}
