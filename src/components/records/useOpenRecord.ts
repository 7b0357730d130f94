import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

import type { LiveRecord } from "@/lib/records/types"
import type { RootRoute, RootStackParamList } from "@/navigation/routes"

export function useOpenRecord(action: "push" | "replace"): (record: LiveRecord) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>()

  return record => navigation[action](...getRecordRoute(record))
}

function getRecordRoute(record: LiveRecord): RootRoute {
  switch (record.recordType) {
    case "reading":
      return ["ReadingDetail", { readingId: record.id }]
    case "deck":
      return ["DeckDetail", { deckId: record.id }]
    case "deckCard":
      return ["CardHistory", { ...record.content, cardSystem: null }]
    case "spread":
      return ["SpreadDesigner", { spreadId: record.id }]
  }
}
