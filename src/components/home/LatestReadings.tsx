import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ReadingList } from "@/components/readings/ReadingList"
import { SectionHeader } from "@/components/ui/SectionHeader"
import type { Reading } from "@/lib/records/types"

type LatestReadingsProps = { readings: Reading[] }

export function LatestReadings({ readings }: LatestReadingsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View className="-mt-2 gap-1">
      <SectionHeader
        title={t("home.latestReadings")}
        action={{
          label: t("common.seeAll"),
          onPress: () => navigation.navigate("Tabs", { screen: "Journal" }),
        }}
      />
      <ReadingList readings={readings} />
    </View>
  )
}
