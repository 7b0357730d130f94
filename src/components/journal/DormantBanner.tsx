import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Notice } from "@/components/ui/Notice"
import { Text } from "@/components/ui/Text"
import { useDormantCount } from "@/lib/readings/queries"
import { Lock, Moon } from "@/lib/theme/icons"

type DormantBannerProps = {
  /** One pressable row, which leaves room for the first result above the keyboard. */
  isCompact?: boolean
  className?: string
}

export function DormantBanner({ isCompact = false, className }: DormantBannerProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: dormantCount = 0 } = useDormantCount()
  const openPaywall = () => navigation.navigate("Paywall")

  if (dormantCount === 0) return null

  const title = t("journal.dormant.title", { count: dormantCount })

  if (isCompact) {
    return (
      <Pressable
        role="button"
        accessibilityHint={t("common.unlock")}
        onPress={openPaywall}
        className="min-h-11 flex-row items-center gap-2.5 rounded-control border border-border px-3.5 py-1.5 active:opacity-60"
      >
        <InlineIcon icon={Moon} tone="accent" size={16} />
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <InlineIcon icon={Lock} tone="muted" size={16} />
      </Pressable>
    )
  }

  return (
    <Notice
      icon={Moon}
      title={title}
      body={t("journal.dormant.body", { count: dormantCount })}
      action={{ label: t("common.unlock"), onPress: openPaywall }}
      className={className}
    />
  )
}
