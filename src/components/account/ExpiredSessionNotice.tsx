import { useNavigation } from "@react-navigation/native"
import KeyRound from "lucide-react-native/icons/key-round"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showSaveError } from "@/components/ui/showToast"
import { useEndSession } from "@/lib/account/queries"
import type { Session } from "@/lib/account/schema"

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
