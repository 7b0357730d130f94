import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { LegalLinks } from "@/components/settings/LegalLinks"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { Text } from "@/components/ui/Text"
import { useCheckout } from "@/lib/billing/queries"
import type { Plan, Product } from "@/lib/services"

import { PlanPicker } from "./PlanPicker"

type CheckoutFormProps = {
  products: Product[]
  selectedProduct: Product
  onSelectPlan: (plan: Plan) => void
}

export function CheckoutForm({ products, selectedProduct, onSelectPlan }: CheckoutFormProps) {
  const { t } = useTranslation()
  const checkout = useCheckout()
  const { plan, localizedPrice, isTrialEligible } = selectedProduct
  const offer = isTrialEligible ? "trial" : "paid"
  const pendingType = checkout.isPending ? checkout.variables.type : null
  const result = checkout.isError ? "unavailable" : checkout.data

  return (
    <View className="gap-3.5">
      <PlanPicker
        products={products}
        value={plan}
        isDisabled={checkout.isPending}
        onChange={onSelectPlan}
      />
      {result && result !== "premium" && (
        <Notice
          variant={result === "unavailable" ? "danger" : "info"}
          body={t(`billing.paywall.results.${result}`)}
        />
      )}
      <Button
        label={t(`billing.paywall.${offer}.action`)}
        isLoading={pendingType === "purchase"}
        isDisabled={pendingType === "restore"}
        onPress={() => checkout.mutate({ type: "purchase", plan })}
      />
      <View>
        <Text variant="caption" tone="muted" className="text-center font-body">
          {t(`billing.paywall.${offer}.${plan}`, { price: localizedPrice })}{" "}
          {t("billing.paywall.renewalTerms")}
        </Text>
        <Button
          variant="ghost"
          size="compact"
          label={t("billing.paywall.restore")}
          isLoading={pendingType === "restore"}
          isDisabled={pendingType === "purchase"}
          onPress={() => checkout.mutate({ type: "restore" })}
        />
        <LegalLinks />
      </View>
    </View>
  )
}
