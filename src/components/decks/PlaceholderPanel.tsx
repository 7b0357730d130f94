import { View } from "react-native"

import { Button, type Action } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"

type PlaceholderPanelProps = { message: string; action?: Action }

/** The empty state of one section. Its button is secondary, so the screen keeps its main action. */
export function PlaceholderPanel({ message, action }: PlaceholderPanelProps) {
  return (
    <View className="items-center gap-2 rounded-surface border border-dashed border-outline p-4">
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </View>
  )
}
