import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconBadge } from "@/components/ui/IconBadge"
import { Text } from "@/components/ui/Text"
import { MailOpen } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"

type CodeHeadingProps = { email: string }

export function CodeHeading({ email }: CodeHeadingProps) {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()

  return (
    <View className="items-center gap-1">
      {!isShortScreen && (
        <View className="py-3.5">
          <IconBadge icon={MailOpen} hue="violet" size={64} />
        </View>
      )}
      <Text variant="title" isHeading className="pb-1 text-center">
        {t("account.code.title")}
      </Text>
      <Text tone="muted" className="text-center">
        {t("account.code.body")}
      </Text>
      <Text variant="bodyStrong" className="max-w-full text-center">
        {email}
      </Text>
    </View>
  )
}
