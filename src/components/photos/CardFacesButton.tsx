import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { usePhotoUri } from "@/lib/photos/queries"
import { Crop } from "@/lib/theme/icons"

type CardFacesButtonProps = Pick<ComponentProps<typeof Button>, "variant" | "className"> & {
  photoId: string
  cardCount: number
  onPress: (uri: string) => void
}

/** Starts cutting card faces from a reading's photo. Hidden while the photo's file is absent. */
export function CardFacesButton({
  photoId,
  cardCount,
  onPress,
  ...buttonProps
}: CardFacesButtonProps) {
  const { t } = useTranslation()
  const { data: uri } = usePhotoUri(photoId)
  if (uri === null) return null

  return (
    <Button
      size="compact"
      icon={Crop}
      label={t("photos.useForFaces", { count: cardCount })}
      onPress={() => uri && onPress(uri)}
      {...buttonProps}
    />
  )
}
