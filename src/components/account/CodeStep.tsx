import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { isRefusal } from "@/lib/api/ApiError"
import { useRequestCode, useVerifyCode } from "@/lib/auth/queries"
import { CODE_LENGTH, type VerifiedIdentity } from "@/lib/auth/schema"
import { useCountdown } from "@/lib/auth/useCountdown"

import { CodeField } from "./CodeField"
import { CodeHeading } from "./CodeHeading"
import { describeAccountError } from "./describeAccountError"

const RESEND_DELAY_SECONDS = 30

type CodeStepProps = {
  email: string
  onBack: () => void
  onVerified: (identity: VerifiedIdentity) => void
}

export function CodeStep({ email, onBack, onVerified }: CodeStepProps) {
  const { t } = useTranslation()
  const [code, setCode] = useState("")
  const [error, setError] = useState<Error | null>(null)
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS)
  const verification = useVerifyCode()
  const codeRequest = useRequestCode()

  function enterCode(enteredCode: string): void {
    if (verification.isPending) return
    setCode(enteredCode)
    setError(null)
    if (enteredCode.length < CODE_LENGTH) return
    verification.mutate({ email, code: enteredCode }, { onSuccess: onVerified, onError: showError })
  }

  function showError(verificationError: Error): void {
    setError(verificationError)
    if (isRefusal(verificationError)) setCode("")
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onError: setError,
      onSuccess() {
        enterCode("")
        restartCountdown()
        showToast(t("account.code.resent"))
      },
    })
  }

  return (
    <ScrollScreen
      className="gap-5"
      header={<ScreenHeader title={t("account.signIn.action")} onBack={onBack} />}
      footer={
        <Button
          label={t("common.continue")}
          isLoading={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => enterCode(code)}
        />
      }
    >
      <CodeHeading email={email} />
      <CodeField
        code={code}
        error={error ? describeAccountError(error, t) : undefined}
        onChange={enterCode}
      />
      <View className="items-center">
        {remainingSeconds > 0 ? (
          <Text variant="label" tone="muted" className="py-3 text-center tabular-nums">
            {t("account.code.resendCountdown", { count: remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="ghost"
            size="compact"
            label={t("account.code.resend")}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
        <Button
          variant="ghost"
          size="compact"
          label={t("account.code.changeEmail")}
          onPress={onBack}
        />
      </View>
    </ScrollScreen>
  )
}
