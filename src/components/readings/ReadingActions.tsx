import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import type { Reading } from "@/lib/records/types"
import { Pencil, Trash } from "@/lib/theme/icons"

import { FavoriteButton } from "./FavoriteButton"

type ReadingActionsProps = { reading: Reading; shareButton: ReactNode; onDelete: () => void }

export function ReadingActions({ reading, shareButton, onDelete }: ReadingActionsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View className="-mr-2.5 flex-row">
      <FavoriteButton reading={reading} />
      {shareButton}
      <IconButton
        icon={Pencil}
        label={t("common.edit")}
        onPress={() => navigation.navigate("ReadingEditor", { readingId: reading.id })}
      />
      <IconButton icon={Trash} label={t("common.delete")} onPress={onDelete} />
    </View>
  )
}
