import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { showToast } from "@/components/ui/showToast"
import { useSetFavorite } from "@/lib/readings/queries"
import type { Reading } from "@/lib/records/types"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { Star } from "@/lib/theme/icons"

type FavoriteButtonProps = { reading: Reading }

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
      <Icon icon={Star} tone={isFavorite ? "accent" : "default"} size={22} isFilled={isFavorite} />
    </Pressable>
  )
}
