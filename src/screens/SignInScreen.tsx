import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CodeStep } from "@/components/account/CodeStep"
import { describeAccountError } from "@/components/account/describeAccountError"
import { EmailStep } from "@/components/account/EmailStep"
import { GuestMergeDialog } from "@/components/account/GuestMergeDialog"
import { showToast } from "@/components/ui/showToast"
import { useUnconfirmedGuestRecords, useStartSession } from "@/lib/account/queries"
import type { VerifiedIdentity } from "@/lib/account/schema"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false })
  const [identityAwaitingConfirmation, setIdentityAwaitingConfirmation] =
    useState<VerifiedIdentity>()
  const { data: guestCounts } = useUnconfirmedGuestRecords()
  const { mutate: startSession } = useStartSession()

  function completeSignIn(identity: VerifiedIdentity, isGuestMergeConfirmed: boolean): void {
    setIdentityAwaitingConfirmation(undefined)
    startSession(
      { ...identity, isGuestMergeConfirmed },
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
    if (guestCounts) setIdentityAwaitingConfirmation(identity)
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
      {identityAwaitingConfirmation && guestCounts && (
        <GuestMergeDialog
          counts={guestCounts}
          onAnswer={isConfirmed => completeSignIn(identityAwaitingConfirmation, isConfirmed)}
        />
      )}
    </>
  )
}
