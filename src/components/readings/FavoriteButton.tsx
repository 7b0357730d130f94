import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { showToast } from "@/components/ui/showToast"
import { useSetFavorite } from "@/lib/readings/queries"
import type { Reading } from "@/lib/records/types"
import { useColorToken } from "@/lib/theme/colorTokens"
import { playSelectionHaptic } from "@/lib/theme/haptics"

const ICON_SIZE = 22

type FavoriteButtonProps = { reading: Reading }

type FavoriteStarProps = { size: number }

export function FavoriteButton({ reading }: FavoriteButtonProps) {
  const { t } = useTranslation()
  const { mutate } = useSetFavorite(reading.id)
  const { isFavorite } = reading.content

  function toggleFavorite() {
    playSelectionHaptic()
    mutate(!isFavorite, { onError: () => showToast(t("common.actionFailed"), "error") })
  }

  return (
    <Pressable
      role="switch"
      aria-label={t("reading.favorite")}
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      className="size-11 items-center justify-center active:opacity-60"
    >
      {isFavorite ? <FavoriteStar size={ICON_SIZE} /> : <Icon icon={Star} size={ICON_SIZE} />}
    </Pressable>
  )
}

/** Decorative: its parent carries the accessible name. */
export function FavoriteStar({ size }: FavoriteStarProps) {
  const color = useColorToken("accent")
  return <Star color={color} fill={color} size={size} strokeWidth={1.75} />
}
