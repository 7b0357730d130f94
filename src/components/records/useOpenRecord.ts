import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

import type { LiveRecord } from "@/lib/records/types"
import type { RootStackParamList } from "@/navigation/routes"

export function useOpenRecord(action: "push" | "replace"): (record: LiveRecord) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>()

  return ({ id, recordType }) =>
    recordType === "reading"
      ? navigation[action]("ReadingDetail", { readingId: id })
      : navigation[action]("DeckEditor", { deckId: id })
}
