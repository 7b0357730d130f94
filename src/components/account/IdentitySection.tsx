import KeyRound from "lucide-react-native/icons/key-round"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import type { Session } from "@/lib/account/schema"
import { useProfile } from "@/lib/profile/store"

type IdentitySectionProps = { session: Session }

export function IdentitySection({ session }: IdentitySectionProps) {
  const { t } = useTranslation()
  const { penName } = useProfile()

  return (
    <ListSection title={t("account.signedInAs")}>
      <ListRow icon={UserRound} label={penName} description={session.email ?? undefined} />
      {session.method !== "email" && (
        <ListRow icon={KeyRound} label={t(`account.methods.${session.method}`)} />
      )}
    </ListSection>
  )
}
