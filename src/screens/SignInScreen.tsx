import { useState } from "react"
import { useTranslation } from "react-i18next"

import { AdoptionDialog } from "@/components/account/AdoptionDialog"
import { CodeStep } from "@/components/account/CodeStep"
import { describeAccountError } from "@/components/account/describeAccountError"
import { EmailStep } from "@/components/account/EmailStep"
import { showToast } from "@/components/ui/showToast"
import { useRecordsNeedingConsent, useStartSession } from "@/lib/auth/queries"
import type { VerifiedIdentity } from "@/lib/auth/schema"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false })
  const [identityAwaitingConsent, setIdentityAwaitingConsent] = useState<VerifiedIdentity>()
  const { data: guestCounts } = useRecordsNeedingConsent()
  const { mutate: startSession } = useStartSession()

  function completeSignIn(identity: VerifiedIdentity, hasAdoptionConsent: boolean): void {
    setIdentityAwaitingConsent(undefined)
    startSession(
      { ...identity, hasAdoptionConsent },
      {
        onError: error => showToast(describeAccountError(error, t), "error"),
        onSuccess() {
          playSuccessHaptic()
          showToast(t("account.signIn.done"))
          navigation.goBack()
        },
      },
    )
  }

  function handleVerified(identity: VerifiedIdentity): void {
    if (guestCounts) setIdentityAwaitingConsent(identity)
    else completeSignIn(identity, false)
  }

  return (
    <>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onBack={() => setStep({ email, isCodeSent: false })}
          onVerified={handleVerified}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={sentEmail => setStep({ email: sentEmail, isCodeSent: true })}
          onVerified={handleVerified}
        />
      )}
      {identityAwaitingConsent && guestCounts && (
        <AdoptionDialog
          counts={guestCounts}
          onAnswer={hasConsent => completeSignIn(identityAwaitingConsent, hasConsent)}
        />
      )}
    </>
  )
}
