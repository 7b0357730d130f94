import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/ui/Notice"
import { showSaveError } from "@/components/ui/showToast"
import { useClearSessionFlag, useSessionFlag } from "@/lib/account/queries"
import { BookLock } from "@/lib/theme/icons"

type HiddenJournalNoticeProps = { isExpired: boolean }

/** Shown after the update that hid another owner's rows, until a dismissal or a sign-in. */
export function HiddenJournalNotice({ isExpired }: HiddenJournalNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isDue = useSessionFlag("hiddenJournalNotice")
  const { mutate: clearFlag } = useClearSessionFlag()
  if (!isDue) return null

  const signInAction = {
    label: t("account.signIn.action"),
    onPress: () => navigation.navigate("SignIn"),
  }

  return (
    <Notice
      icon={BookLock}
      title={t("account.hiddenJournal.title")}
      body={t(isExpired ? "account.hiddenJournal.expiredBody" : "account.hiddenJournal.body")}
      action={isExpired ? undefined : signInAction}
      onDismiss={() => clearFlag("hiddenJournalNotice", { onError: showSaveError })}
    />
  )
}
