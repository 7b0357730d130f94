import { useNavigation } from "@react-navigation/native"
import { noop } from "es-toolkit/function/noop"
import { useEffect, useEffectEvent, useState } from "react"

import { pickCardReference, type CardReference } from "@/lib/records/cardIdentity"
import { useServices, type PhotoSource } from "@/lib/services"
import { readJson, writeJson } from "@/lib/utils/keyValueStorage"

import { pickPhotoUris, type PhotoErrorCode } from "./usePhotoField"

/** Holds the card while the picker is open, because Android may kill the process meanwhile. */
const PENDING_CARD_KEY = "pendingCardPhoto"

type CardPhotoPicker = {
  errorCode: PhotoErrorCode | null
  /** Opens the crop screen on the photo that the user picks. */
  pickPhoto: (source: PhotoSource) => Promise<void>
}

export function useCardPhotoPicker(card: CardReference): CardPhotoPicker {
  const { photoPicker, keyValueStorage } = useServices()
  const openCropScreen = useOpenCropScreen()
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null)

  async function pickPhoto(source: PhotoSource): Promise<void> {
    // A storage failure only prevents the recovery, so the pick continues.
    await writeJson(keyValueStorage, PENDING_CARD_KEY, pickCardReference(card)).catch(noop)
    const result = await pickPhotoUris(photoPicker, source, 1)
    await keyValueStorage.removeItem(PENDING_CARD_KEY).catch(noop)
    setErrorCode(result.errorCode)
    openCropScreen(card, result.uris[0])
  }

  return { errorCode, pickPhoto }
}

/** On mount, resumes a card photo whose pick outlasted the process. */
export function useCardPhotoRestoration(onPickLost: () => void): void {
  const { photoPicker, keyValueStorage } = useServices()
  const openCropScreen = useOpenCropScreen()

  const resumePick = useEffectEvent(async () => {
    const card = await readJson<CardReference>(keyValueStorage, PENDING_CARD_KEY)
    if (!card) return
    const uris = await photoPicker.getPendingUris().catch(() => null)
    await keyValueStorage.removeItem(PENDING_CARD_KEY)
    if (uris) openCropScreen(card, uris[0])
    else onPickLost()
  })

  useEffect(() => {
    // After a failure the card is unchanged, and the user can take the photo again.
    resumePick().catch(noop)
  }, [])
}

/** The function does nothing if `uri` is undefined, as it is after a cancelled pick. */
export function useOpenCropScreen(): (
  card: CardReference,
  uri?: string,
  reversed?: boolean,
) => void {
  const navigation = useNavigation()

  return (card, uri, reversed = false) => {
    const target = { ...pickCardReference(card), reversed, position: null }
    if (uri) navigation.navigate("CardPhoto", { uri, targets: [target] })
  }
}
