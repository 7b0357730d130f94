import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"

type ResendCodeButtonProps = { delaySeconds: number; isLoading: boolean; onPress: () => void }

export function ResendCodeButton({ delaySeconds, ...buttonProps }: ResendCodeButtonProps) {
  const { t } = useTranslation()

  if (delaySeconds > 0) {
    return (
      <Text variant="label" tone="muted" className="py-3 text-center tabular-nums">
        {t("account.code.resendCountdown", { count: delaySeconds })}
      </Text>
    )
  }
  return <Button variant="ghost" size="compact" label={t("account.code.resend")} {...buttonProps} />
}
