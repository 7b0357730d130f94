import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { PhotoImage } from "@/components/photos/PhotoImage"
import { useThumbnailWidth } from "@/components/photos/PhotoThumbnail"
import { ActionSheet } from "@/components/ui/ActionMenu"
import { InlineIcon } from "@/components/ui/Icon"
import { showActionError, showActionToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { useCardReadingPhotos, useSetCardPhoto } from "@/lib/decks/cards/queries"
import { usePhotoUri } from "@/lib/photos/queries"
import { useOpenCropScreen } from "@/lib/photos/useCardPhotoPicker"
import type { ResolvedCard } from "@/lib/records/collection"
import type { Photo } from "@/lib/records/schemas/fields"
import type { PhotoSource } from "@/lib/services"
import { Camera, Crop, ImageOff, ImagePlus } from "@/lib/theme/icons"

const COLUMN_COUNT = 3

type CardPhotoButtonProps = { card: ResolvedCard; onPick: (source: PhotoSource) => void }

/** For a hero panel. It opens a sheet with the sources of the card's photo. */
export function CardPhotoButton({ card, onPick }: CardPhotoButtonProps) {
  const { t } = useTranslation()
  const openCropScreen = useOpenCropScreen()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { mutateAsync: setCardPhoto } = useSetCardPhoto()
  const hasPhoto = card.photoId !== null
  const label = t(hasPhoto ? "decks.card.photo.change" : "decks.card.photo.add")

  function offerUndo(photo: Photo | null) {
    showActionToast(t("decks.card.photo.removed"), {
      label: t("deletion.undo"),
      onPress: () => setCardPhoto({ card, photo }).catch(showActionError),
    })
  }

  function cropReadingPhoto(uri: string, reversed: boolean) {
    setIsSheetOpen(false)
    openCropScreen(card, uri, reversed)
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 max-w-full justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1.5 rounded-[20px] bg-on-hero/15 px-3.5 py-2">
          <InlineIcon icon={hasPhoto ? Crop : Camera} tone="onHero" size={16} />
          <Text variant="label" tone="onHero" className="shrink">
            {label}
          </Text>
        </View>
      </Pressable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        actions={[
          { icon: Camera, label: t("photos.sources.camera"), onPress: () => onPick("camera") },
          { icon: ImagePlus, label: t("photos.sources.gallery"), onPress: () => onPick("gallery") },
          hasPhoto && {
            icon: ImageOff,
            tone: "danger",
            label: t("decks.card.photo.remove"),
            onPress: () => setCardPhoto({ card, photo: null }).then(offerUndo, showActionError),
          },
        ]}
      >
        <ReadingPhotoGrid card={card} onSelect={cropReadingPhoto} />
      </ActionSheet>
    </>
  )
}

type ReadingPhotoGridProps = {
  card: ResolvedCard
  onSelect: (uri: string, reversed: boolean) => void
}

function ReadingPhotoGrid({ card, onSelect }: ReadingPhotoGridProps) {
  const { t } = useTranslation()
  const { data: readingPhotos = [] } = useCardReadingPhotos(card)

  if (readingPhotos.length === 0) return null

  return (
    <>
      <Text variant="caption" tone="muted" isHeading className="px-1 pt-2">
        {t("decks.card.photo.fromReading")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {readingPhotos.map((photo, index) => (
          <PhotoOption
            key={photo.photoId}
            photoId={photo.photoId}
            label={t("photos.position", { number: index + 1, total: readingPhotos.length })}
            onSelect={uri => onSelect(uri, photo.reversed)}
          />
        ))}
      </View>
    </>
  )
}

type PhotoOptionProps = { photoId: string; label: string; onSelect: (uri: string) => void }

function PhotoOption({ photoId, label, onSelect }: PhotoOptionProps) {
  const { data: uri } = usePhotoUri(photoId)
  const width = useThumbnailWidth(COLUMN_COUNT)

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!uri}
      onPress={() => uri && onSelect(uri)}
      className="active:opacity-75"
      style={{ width, height: width }}
    >
      <PhotoImage photoId={photoId} className="flex-1 rounded-control" />
    </Pressable>
  )
}
