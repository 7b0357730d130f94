import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Linking, Platform } from "react-native"

import { ListRow } from "@/components/ui/ListRow"
import { showToast } from "@/components/ui/showToast"
import { isPremiumStatus } from "@/lib/billing/entitlementCache"
import { useRefreshEntitlement } from "@/lib/billing/queries"
import { useEntitlementStore } from "@/lib/billing/store"
import { useSubscriptionDescription } from "@/lib/billing/useSubscriptionDescription"
import { ExternalLink, LockOpen, RefreshCw, Sparkles } from "@/lib/theme/icons"

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions"

export function SubscriptionRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useEntitlementStore(state => state.status)
  const description = useSubscriptionDescription()
  const { mutate: refreshEntitlement, isPending: isRefreshing } = useRefreshEntitlement()

  function openPaywall() {
    navigation.navigate("Paywall")
  }

  function showStoreError() {
    showToast(t("billing.paywall.results.unavailable"), "error")
  }

  return (
    <>
      <ListRow
        icon={Sparkles}
        label={t("billing.subscription.label")}
        value={t(`billing.subscription.statuses.${status}`)}
        description={description}
        onPress={status === "none" ? openPaywall : undefined}
      />
      {isPremiumStatus(status) && (
        <ListRow
          icon={ExternalLink}
          label={t("billing.subscription.manage")}
          onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(showStoreError)}
        />
      )}
      {status === "expired" && (
        <ListRow icon={LockOpen} label={t("billing.subscription.seePlans")} onPress={openPaywall} />
      )}
      {status === "stale" && (
        <ListRow
          icon={RefreshCw}
          label={t("billing.subscription.checkAgain")}
          hasChevron={false}
          isLoading={isRefreshing}
          onPress={() => refreshEntitlement(undefined, { onError: showStoreError })}
        />
      )}
    </>
  )
}
