import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { BenefitList } from "@/components/billing/BenefitList"
import { CheckoutSection } from "@/components/billing/CheckoutSection"
import { PaywallLayout } from "@/components/billing/PaywallLayout"
import { showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { FREE_DECK_LIMIT } from "@/lib/billing/quota"
import { useIsPremium } from "@/lib/billing/store"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function PaywallScreen({ navigation, route }: RootScreenProps<"Paywall">) {
  const { t } = useTranslation()
  const isPremium = useIsPremium()

  const closeWithConfirmation = useEffectEvent(() => {
    playSuccessHaptic()
    showToast(t("billing.paywall.unlocked"))
    navigation.goBack()
  })

  // Premium also arrives without a checkout, as when the store confirms a deferred purchase.
  useEffect(() => {
    if (isPremium) closeWithConfirmation()
  }, [isPremium])

  return (
    <PaywallLayout onClose={navigation.goBack}>
      {route.params?.reason === "deckLimit" && (
        <Text variant="bodySmall" tone="muted">
          {t("billing.paywall.deckLimit", { limit: FREE_DECK_LIMIT })}
        </Text>
      )}
      <BenefitList />
      <CheckoutSection />
    </PaywallLayout>
  )
}
