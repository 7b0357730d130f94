import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { Cloud } from "@/lib/theme/icons"

import { useSyncDescription } from "./useSyncDescription"

type SyncRowProps = { onPress: () => void }

export function SyncRow({ onPress }: SyncRowProps) {
  const { t } = useTranslation()
  const description = useSyncDescription()

  return (
    <ListRow
      icon={description?.icon ?? Cloud}
      label={description?.title ?? t("account.title")}
      value={description?.value}
      onPress={onPress}
    />
  )
}
