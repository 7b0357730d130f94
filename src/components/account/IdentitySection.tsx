import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import type { Session } from "@/lib/account/schema"
import { useProfile } from "@/lib/profile/store"
import { KeyRound, UserRound } from "@/lib/theme/icons"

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
