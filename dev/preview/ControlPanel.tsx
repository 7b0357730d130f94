import { ScrollView, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { DEV_ACTION_IDS, DEV_ACTIONS, type DevActionId } from "@dev/controls/devActions"
import { useDevSettings } from "@dev/controls/devSettings"

const ACTION_GROUPS = [...Map.groupBy(DEV_ACTION_IDS, actionId => DEV_ACTIONS[actionId].group)]

type ControlPanelProps = { onRunAction: (actionId: DevActionId) => void }

export function ControlPanel({ onRunAction }: ControlPanelProps) {
  const settings = useDevSettings()

  return (
    <ScrollView className="max-h-full max-w-170" contentContainerClassName="py-2">
      <Text variant="display" isHeading>
        Duskleaf preview
      </Text>
      <Text variant="bodySmall" tone="muted" className="pt-1 pb-4">
        These controls are for development only. On a phone they are in the dev menu.
      </Text>
      {ACTION_GROUPS.map(([group, actionIds]) => (
        <View key={group} className="flex-row border-t border-outline/25 py-2">
          <Text variant="caption" tone="muted" isHeading className="w-26 pt-3.25">
            {group}
          </Text>
          <View className="flex-1 flex-row flex-wrap gap-x-1.5">
            {actionIds.map(actionId => {
              const { label, isActive } = DEV_ACTIONS[actionId]
              return (
                <Chip
                  key={actionId}
                  label={label}
                  role={isActive ? "checkbox" : "button"}
                  isSelected={isActive?.(settings)}
                  onPress={() => onRunAction(actionId)}
                />
              )
            })}
          </View>
        </View>
      ))}
    </ScrollView>
  )
}
