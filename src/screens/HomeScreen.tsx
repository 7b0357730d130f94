import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { HomeHeader } from "@/components/home/HomeHeader"
import { ReadingList } from "@/components/readings/ReadingList"
import { Button } from "@/components/ui/Button"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useLatestReadings } from "@/lib/readings/queries"

const LATEST_READING_COUNT = 3

export function HomeScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: readings } = useLatestReadings(LATEST_READING_COUNT)

  return (
    <ScrollScreen>
      <HomeHeader isJournalEmpty={readings?.length === 0} />
      <Button
        icon={Plus}
        label={t("reading.new")}
        onPress={() => navigation.navigate("ReadingEditor")}
      />
      <ReadingList readings={readings ?? []} />
    </ScrollScreen>
  )
}
