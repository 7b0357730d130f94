import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSharedValue } from "react-native-reanimated"

import { CropControls } from "@/components/photos/crop/CropControls"
import { CropViewport } from "@/components/photos/crop/CropViewport"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { showToast } from "@/components/ui/showToast"
import { FontScaleLimitContext, MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { useSaveCardFace } from "@/lib/decks/cards/queries"
import { useLanguage } from "@/lib/i18n/i18n"
import { changeCropRegion, createCropRegion, type CropChange } from "@/lib/photos/crop"
import type { FaceTarget } from "@/lib/photos/faceTargets"
import { getDisplayName, resolveCard, type ResolvedCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import type { ImageSize } from "@/lib/services"
import { playImpactHaptic } from "@/lib/theme/haptics"
import { useIsShortScreen } from "@/lib/theme/layout"
import { joinLabels } from "@/lib/utils/text"

import { FaceTargetStrip } from "./FaceTargetStrip"

type CardPhotoEditorProps = {
  uri: string
  imageSize: ImageSize
  targets: FaceTarget[]
  onClose: () => void
}

/** Steps through `targets`, and saves each face as it is confirmed. */
export function CardPhotoEditor({ uri, imageSize, targets, onClose }: CardPhotoEditorProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const collection = useCollection()
  const isShortScreen = useIsShortScreen()
  const faceSave = useSaveCardFace()
  const cards = targets.map(target => {
    const card = resolveCard(collection, target)
    return { ...target, ...card, name: getDisplayName(card, language) }
  })
  const [pendingIndices, setPendingIndices] = useState(() => listInitialSteps(cards))
  const [index, setIndex] = useState(pendingIndices[0] ?? 0)
  const [savedCount, setSavedCount] = useState(0)
  const card = cards[index]
  // A face is stored upright, so the photo is turned for a reversed card.
  const region = useSharedValue(createCropRegion(imageSize, card?.reversed ? Math.PI : 0))

  if (!card) return null

  const hasSteps = cards.length > 1
  const remainingIndices = pendingIndices.filter(other => other !== index)
  const nextIndex = remainingIndices.find(other => other > index) ?? remainingIndices[0]

  const applyChange = (change: CropChange) =>
    region.set(changeCropRegion(region.get(), change, imageSize))

  const selectCard = (selectedIndex: number) => {
    if (cards[selectedIndex]?.reversed !== card.reversed) applyChange({ rotation: Math.PI })
    setIndex(selectedIndex)
  }

  const advanceStep = (count: number) => {
    setSavedCount(count)
    setPendingIndices(remainingIndices)
    if (nextIndex !== undefined) return selectCard(nextIndex)
    if (count > 0) showToast(t("photos.crop.saved", { count }))
    onClose()
  }

  const saveFace = () => {
    playImpactHaptic()
    const face = { card, uri, region: region.get() }
    faceSave.mutate(face, { onSuccess: () => advanceStep(savedCount + 1) })
  }

  const stepLabel = t("photos.crop.step", { number: index + 1, total: cards.length })
  const header = (
    <ScreenHeader title={card.name} onClose={onClose}>
      {hasSteps && (
        <Text variant="caption" tone="muted" numberOfLines={1} aria-live="polite">
          {joinLabels([stepLabel, card.position])}
        </Text>
      )}
    </ScreenHeader>
  )

  return (
    <Screen header={header} className="gap-2 pb-3">
      <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
        {hasSteps && (
          <FaceTargetStrip
            cards={cards}
            selectedIndex={index}
            isDisabled={faceSave.isPending}
            onSelect={selectCard}
          />
        )}
        <View className="-mx-5 flex-1">
          <CropViewport uri={uri} imageSize={imageSize} region={region} />
          {faceSave.isError && (
            <Notice
              variant="danger"
              body={t("photos.crop.failed")}
              className="absolute inset-x-5 bottom-2"
            />
          )}
        </View>
        {!isShortScreen && (
          <Text variant="bodySmall" tone="muted" numberOfLines={2} className="py-1 text-center">
            {t(card.reversed ? "photos.crop.reversedHint" : "photos.crop.hint")}
          </Text>
        )}
        <CropControls onChange={applyChange} />
        <View className="flex-row gap-2 pt-1">
          {hasSteps && (
            <Button
              variant="ghost"
              label={t("common.skip")}
              isDisabled={faceSave.isPending}
              onPress={() => advanceStep(savedCount)}
            />
          )}
          <Button
            label={t(nextIndex === undefined ? "photos.crop.save" : "photos.crop.saveAndContinue")}
            isLoading={faceSave.isPending}
            onPress={saveFace}
            className="flex-1"
          />
        </View>
      </FontScaleLimitContext>
    </Screen>
  )
}

/** The indices of the cards that have no photo, or all indices if every card has one. */
function listInitialSteps(cards: ResolvedCard[]): number[] {
  const indices = [...cards.keys()]
  const indicesWithoutPhoto = indices.filter(index => !cards[index]?.photoId)
  return indicesWithoutPhoto.length > 0 ? indicesWithoutPhoto : indices
}
