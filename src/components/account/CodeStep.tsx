import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { CODE_LENGTH, type VerifiedIdentity } from "@/lib/account/schema"
import { isRejection } from "@/lib/api/ApiError"

import { CodeField } from "./CodeField"
import { CodeHeading } from "./CodeHeading"
import { describeAccountError } from "./describeAccountError"
import { ResendCodeButton } from "./ResendCodeButton"
import { useCodeEntry } from "./useCodeEntry"

type CodeStepProps = {
  email: string
  onBack: () => void
  onVerified: (identity: VerifiedIdentity) => void
}

export function CodeStep({ email, onBack, onVerified }: CodeStepProps) {
  const { t } = useTranslation()
  const entry = useCodeEntry(email, onVerified)
  const { code, error, needsNewCode } = entry

  const footer = needsNewCode ? (
    <Button
      label={t("account.code.resend")}
      isLoading={entry.isResending}
      onPress={entry.resendCode}
    />
  ) : (
    <Button
      label={t(error && code ? "common.retry" : "common.continue")}
      isLoading={entry.isVerifying}
      isDisabled={code.length < CODE_LENGTH}
      onPress={() => entry.enterCode(code)}
    />
  )

  return (
    <ScrollScreen
      className="gap-5"
      header={<ScreenHeader title={t("account.signIn.action")} onBack={onBack} />}
      footer={footer}
    >
      <CodeHeading email={email} />
      <CodeField
        code={code}
        error={error ? describeAccountError(error, t) : undefined}
        isInvalid={isRejection(error)}
        onChange={entry.enterCode}
      />
      <View className="items-center">
        {!needsNewCode && (
          <ResendCodeButton
            delaySeconds={entry.resendDelaySeconds}
            isLoading={entry.isResending}
            onPress={entry.resendCode}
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
