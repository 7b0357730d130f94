import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RadioCard } from "@/components/ui/RadioCard"
import { Text } from "@/components/ui/Text"
import type { Plan, Product } from "@/lib/services"
import { useIsStacked } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

const PLAN_ORDER: Plan[] = ["yearly", "monthly"]
const MIN_ROW_WIDTH = 240

type PlanPickerProps = {
  products: Product[]
  value: Plan
  isDisabled: boolean
  onChange: (plan: Plan) => void
}

export function PlanPicker({ products, value, isDisabled, onChange }: PlanPickerProps) {
  const { t } = useTranslation()
  const isStacked = useIsStacked(MIN_ROW_WIDTH)
  const orderedProducts = PLAN_ORDER.flatMap(plan =>
    products.filter(product => product.plan === plan),
  )

  return (
    <View
      role="radiogroup"
      aria-label={t("billing.paywall.plan")}
      className={mergeClassNames("gap-2.5", !isStacked && "flex-row")}
    >
      {orderedProducts.map(({ plan, localizedPrice, localizedMonthlyPrice }) => {
        const name = t(`billing.plans.${plan}`)
        const caption = t(`billing.paywall.planCaptions.${plan}`, { price: localizedMonthlyPrice })
        return (
          <RadioCard
            key={plan}
            label={[name, localizedPrice, caption].join(", ")}
            isSelected={plan === value}
            isDisabled={isDisabled}
            onSelect={() => onChange(plan)}
            className={isStacked ? undefined : "flex-1"}
          >
            <Text variant="labelStrong" className="pr-6">
              {name}
            </Text>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {localizedPrice}
            </Text>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </RadioCard>
        )
      })}
    </View>
  )
}
