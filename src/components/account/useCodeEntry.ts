import { useState } from "react"
import { useTranslation } from "react-i18next"

import { showToast } from "@/components/ui/showToast"
import { useRequestCode, useVerifyCode } from "@/lib/account/queries"
import { CODE_LENGTH, type VerifiedIdentity } from "@/lib/account/schema"
import { useCountdown } from "@/lib/account/useCountdown"
import { hasErrorCode, isRejection } from "@/lib/api/ApiError"

const RESEND_DELAY_SECONDS = 30
const UNUSABLE_CODE_ERRORS = ["code_used", "code_expired", "code_attempts_exceeded"] as const

type CodeEntry = {
  code: string
  error: Error | null
  needsNewCode: boolean
  isVerifying: boolean
  isResending: boolean
  resendDelaySeconds: number
  /** Verifies `code` once it has all its digits. */
  enterCode: (code: string) => void
  resendCode: () => void
}

export function useCodeEntry(
  email: string,
  onVerified: (identity: VerifiedIdentity) => void,
): CodeEntry {
  const { t } = useTranslation()
  const [code, setCode] = useState("")
  const [needsNewCode, setNeedsNewCode] = useState(false)
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS)
  const verification = useVerifyCode()
  const codeRequest = useRequestCode()

  function enterCode(enteredCode: string): void {
    if (verification.isPending) return
    setCode(enteredCode)
    verification.reset()
    if (codeRequest.isError) codeRequest.reset()
    if (enteredCode.length < CODE_LENGTH) return
    verification.mutate(
      { email, code: enteredCode },
      { onSuccess: onVerified, onError: clearRejectedCode },
    )
  }

  function clearRejectedCode(error: Error): void {
    if (!isRejection(error)) return
    setCode("")
    setNeedsNewCode(UNUSABLE_CODE_ERRORS.some(errorCode => hasErrorCode(error, errorCode)))
  }

  function resendCode(): void {
    // The mail can arrive before a slow response does, so the field is cleared now.
    enterCode("")
    codeRequest.mutate(email, {
      onSuccess() {
        setNeedsNewCode(false)
        restartCountdown()
        showToast(t("account.code.resent"))
      },
    })
  }

  return {
    code,
    error: codeRequest.error ?? verification.error,
    needsNewCode: needsNewCode && code === "",
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelaySeconds: remainingSeconds,
    enterCode,
    resendCode,
  }
}
