import { useTranslation } from "react-i18next"

import { ARCHETYPE_EMBLEMS } from "@/components/profile/archetypeEmblems"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useDailyMessage } from "@/lib/profile/messages/queries"
import { useProfile } from "@/lib/profile/store"
import { useCurrentDate } from "@/lib/time/useCurrentDate"

export function DailyMessagePanel() {
  const { t } = useTranslation()
  const profile = useProfile()
  const message = useDailyMessage(profile, useCurrentDate())

  return (
    <HeroPanel className="min-h-41 items-center gap-2 py-5.5">
      <Icon icon={ARCHETYPE_EMBLEMS[profile.archetype].icon} tone="gold" size={28} />
      <Text variant="overline" tone="gold" className="text-center">
        {t("home.messageHeading", { archetype: t(`profile.archetypes.${profile.archetype}`) })}
      </Text>
      <Text variant="quote" tone="onHero" className="text-center">
        {message}
      </Text>
    </HeroPanel>
  )
}
