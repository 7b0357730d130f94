import { useTranslation } from "react-i18next"
import { Linking, Pressable, View } from "react-native"

import { showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/lib/services"

const DOCUMENT_TYPES = ["terms", "privacy"] as const

export function LegalLinks() {
  const { t } = useTranslation()
  const { legalUrls } = useServices()
  const links = DOCUMENT_TYPES.flatMap(type => {
    const url = legalUrls[type]
    return url ? [{ url, label: t(`settings.legal.${type}`) }] : []
  })

  if (links.length === 0) return null

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast(t("common.actionFailed"), "error"))
  }

  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {links.map(({ url, label }) => (
        <Pressable
          key={label}
          role="link"
          onPress={() => openUrl(url)}
          className="min-h-11 shrink justify-center active:opacity-60"
        >
          <Text variant="caption" tone="muted" className="text-center font-body underline">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
