import { useState } from "react"
import { useTranslation } from "react-i18next"

import { CodeStep } from "@/components/account/CodeStep"
import { describeAccountError } from "@/components/account/describeAccountError"
import { EmailStep } from "@/components/account/EmailStep"
import { MergeDialog } from "@/components/account/MergeDialog"
import { showToast } from "@/components/ui/showToast"
import { useListSignInOffers, useStartSession } from "@/lib/account/queries"
import type { VerifiedIdentity } from "@/lib/account/schema"
import type { SignInRequest } from "@/lib/account/session"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import type { RootScreenProps } from "@/navigation/routes"

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false })
  const {
    mutate: listOffers,
    data: offers = [],
    variables: verifiedIdentity,
    reset: closeDialog,
  } = useListSignInOffers()
  const { mutate: startSession, isPending } = useStartSession()

  function showError(error: Error): void {
    showToast(describeAccountError(error, t), "error")
  }

  function completeSignIn(request: SignInRequest): void {
    startSession(request, {
      onError: showError,
      onSettled: closeDialog,
      onSuccess() {
        playSuccessHaptic()
        showToast(t("account.signIn.done"))
        navigation.goBack()
      },
    })
  }

  function handleVerified(identity: VerifiedIdentity): void {
    listOffers(identity, {
      onError: showError,
      onSuccess(listedOffers) {
        if (listedOffers.length === 0) completeSignIn(identity)
        else dismissKeyboard()
      },
    })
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
      {verifiedIdentity && offers.length > 0 && (
        <MergeDialog
          offers={offers}
          isLoading={isPending}
          onAnswer={mergeSources => completeSignIn({ ...verifiedIdentity, mergeSources })}
        />
      )}
    </>
  )
}
