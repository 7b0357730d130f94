import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { useLatestSession } from "@/lib/account/store"
import { Feather, KeyRound, MoonStar } from "@/lib/theme/icons"

import { DeletedAccountState } from "./DeletedAccountState"
import { EndSessionDialog } from "./EndSessionDialog"

const ICONS = { signedOut: MoonStar, expired: KeyRound, accountDeleted: Feather }

type EndedSessionStateProps = { onDone: () => void }

export function EndedSessionState({ onDone }: EndedSessionStateProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const session = useLatestSession()
  const [isSigningOut, setIsSigningOut] = useState(false)
  if (!session || session.status === "active") return null
  if (session.status === "deletionDetected") return <DeletedAccountState session={session} />

  const { status, method } = session
  const action =
    status === "expired"
      ? { label: t("account.signIn.action"), onPress: () => navigation.navigate("SignIn") }
      : { label: t("common.done"), onPress: onDone }

  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`account.ended.${status}.title`)}
      body={t(`account.ended.${status}.body`)}
      action={action}
    >
      {status === "expired" && (
        <Button
          variant="secondary"
          label={t("account.signOut.action")}
          onPress={() => setIsSigningOut(true)}
        />
      )}
      {status === "expired" && isSigningOut && (
        <EndSessionDialog
          action="signOut"
          session={session}
          onClose={() => setIsSigningOut(false)}
        />
      )}
      {status === "accountDeleted" && method === "apple" && (
        <Notice className="mt-3" body={t("account.revokeApple")} />
      )}
    </EmptyState>
  )
}
