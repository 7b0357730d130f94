import { useNavigation } from "@react-navigation/native"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { EmptyState } from "@/components/ui/EmptyState"
import { Plus } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"

type ReadingsEmptyStateProps = { title: string; body: string; actionLabel: string }

/** An empty state whose action opens the editor on a new reading. */
export function ReadingsEmptyState({ title, body, actionLabel }: ReadingsEmptyStateProps) {
  const navigation = useNavigation()
  const isShortScreen = useIsShortScreen()

  return (
    <EmptyState
      illustration={<DecorativeCardFan cardWidth={isShortScreen ? 44 : 80} />}
      title={title}
      body={body}
      className="gap-4 py-0"
      action={{
        icon: Plus,
        label: actionLabel,
        onPress: () => navigation.navigate("ReadingEditor"),
      }}
    />
  )
}
