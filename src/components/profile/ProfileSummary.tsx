import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconBadge } from "@/components/ui/IconBadge"
import { Text } from "@/components/ui/Text"
import { useIsPremium } from "@/lib/billing/store"
import { useProfile } from "@/lib/profile/store"
import { useIsStacked } from "@/lib/theme/layout"
import { countCodePoints, joinLabels } from "@/lib/utils/text"

import { ARCHETYPE_EMBLEMS } from "./archetypeEmblems"

/** A longer pen name is set in smaller type, so that it wraps between words. */
const MAX_TITLE_LENGTH = 9
const MIN_ROW_WIDTH = 230

export function ProfileSummary() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { penName, archetype } = useProfile()
  const isStacked = useIsStacked(MIN_ROW_WIDTH)
  const tier = useIsPremium() ? "premium" : "free"
  const isLongName = countCodePoints(penName) > MAX_TITLE_LENGTH

  return (
    <View className={isStacked ? "items-start gap-1" : "flex-row items-center gap-3"}>
      <IconBadge {...ARCHETYPE_EMBLEMS[archetype]} size={58} />
      <View className={isStacked ? "self-stretch" : "flex-1"}>
        <Text variant={isLongName ? "heading" : "title"}>{penName}</Text>
        <Text variant="bodySmall" tone="muted">
          {joinLabels([t(`profile.archetypes.${archetype}`), t(`billing.tiers.${tier}`)])}
        </Text>
      </View>
      <Button
        variant="ghost"
        size="compact"
        label={t("settings.edit")}
        aria-label={t("settings.editProfile")}
        onPress={() => navigation.navigate("ProfileEditor")}
        className="-mx-2"
      />
    </View>
  )
}
