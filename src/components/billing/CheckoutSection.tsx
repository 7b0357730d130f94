import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { Spinner } from "@/components/ui/Spinner"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { useProducts } from "@/lib/billing/queries"
import type { Plan } from "@/lib/services"
import { CloudOff } from "@/lib/theme/icons"

import { CheckoutForm } from "./CheckoutForm"

export function CheckoutSection() {
  const { t } = useTranslation()
  const { data: products = [], isFetching, refetch } = useProducts()
  const [plan, setPlan] = useState<Plan>("yearly")
  const selectedProduct = products.find(product => product.plan === plan) ?? products[0]

  if (selectedProduct) {
    return (
      <CheckoutForm products={products} selectedProduct={selectedProduct} onSelectPlan={setPlan} />
    )
  }

  if (isFetching) {
    return (
      <Surface className="min-h-44 items-center justify-center gap-3">
        <Spinner />
        <Text variant="bodySmall" tone="muted" className="text-center">
          {t("billing.paywall.loading")}
        </Text>
      </Surface>
    )
  }

  return (
    <View className="gap-3.5">
      <Notice
        icon={CloudOff}
        title={t("billing.paywall.unavailableTitle")}
        body={t("billing.paywall.unavailableBody")}
      />
      <Button label={t("common.retry")} onPress={refetch} />
    </View>
  )
}
