import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Notice } from "@/components/ui/Notice"
import { Text } from "@/components/ui/Text"
import { useVerifyWithProvider } from "@/lib/account/queries"
import type { VerifiedIdentity } from "@/lib/account/schema"
import { useServices, type OAuthProvider } from "@/lib/services"

import { describeAccountError } from "./describeAccountError"
import { ProviderButton } from "./ProviderButton"

type ProviderButtonsProps = { onVerified: (identity: VerifiedIdentity) => void }

export function ProviderButtons({ onVerified }: ProviderButtonsProps) {
  const { t } = useTranslation()
  const { providers } = useServices().oauth
  const verification = useVerifyWithProvider()

  function verifyWithProvider(provider: OAuthProvider): void {
    verification.mutate(provider, { onSuccess: identity => identity && onVerified(identity) })
  }

  if (providers.length === 0) return null

  return (
    <View className="gap-2.5">
      {verification.error && (
        <Notice variant="danger" body={describeAccountError(verification.error, t)} />
      )}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isDisabled={verification.isPending}
          onPress={() => verifyWithProvider(provider)}
        />
      ))}
      <View className="flex-row items-center gap-3 pt-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption" tone="muted">
          {t("account.signIn.or")}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
    </View>
  )
}
