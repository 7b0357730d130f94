import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRetryAction } from "@/components/records/rejections"
import { Button } from "@/components/ui/Button"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Icon } from "@/components/ui/Icon"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { Text } from "@/components/ui/Text"
import { useRequestSync } from "@/lib/account/sync/queries"
import { RefreshCw } from "@/lib/theme/icons"

import { useSyncDescription } from "./useSyncDescription"

export function SyncPanel() {
  const { t } = useTranslation()
  const description = useSyncDescription()
  const retryAction = useRetryAction()
  const { mutate: requestSync, isPending } = useRequestSync()
  if (!description) return null

  const { kind, icon, title, value, body, progress } = description
  const action =
    kind === "rejected" ? retryAction : { label: t("sync.syncNow"), onPress: requestSync }

  return (
    <View className="gap-3.5">
      <HeroPanel accessible className="min-h-56 items-center justify-center gap-1.5 py-6">
        <View className="mb-1.5 size-15 items-center justify-center rounded-full border border-gold">
          <Icon icon={icon} tone="gold" size={28} />
        </View>
        <Text variant="title" tone="onHero" isHeading className="text-center">
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="overline" tone="gold" className="text-center">
            {value}
          </Text>
        )}
        <Text variant="bodySmall" tone="onHeroMuted" className="max-w-75 pt-1 text-center">
          {body}
        </Text>
      </HeroPanel>
      {progress !== undefined && <ProgressBar progress={progress} label={title} />}
      <Button icon={RefreshCw} isLoading={isPending} {...action} />
    </View>
  )
}
