import { useNavigation } from "@react-navigation/native"
import KeyRound from "lucide-react-native/icons/key-round"
import { useTranslation } from "react-i18next"

import { showSaveError } from "@/components/settings/showSaveError"
import { Notice } from "@/components/ui/Notice"
import { useEndSession } from "@/lib/auth/queries"
import type { Session } from "@/lib/auth/schema"

type ExpiredSessionNoticeProps = { session: Session }

export function ExpiredSessionNotice({ session }: ExpiredSessionNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mutate: signOut } = useEndSession("signOut", session)

  return (
    <Notice
      icon={KeyRound}
      title={t("account.ended.expired.title")}
      body={t("account.ended.expired.body")}
      action={{ label: t("account.signIn.action"), onPress: () => navigation.navigate("SignIn") }}
      onDismiss={() => signOut({ shouldRemoveJournal: false }, { onError: showSaveError })}
    />
  )
}
