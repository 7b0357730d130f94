import { ScrollView, StyleSheet, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { DEV_ACTION_IDS, DEV_ACTIONS, type DevActionId } from "@dev/controls/devActions"
import { useDevSettings } from "@dev/controls/devSettings"

const ACTION_GROUPS = [...Map.groupBy(DEV_ACTION_IDS, actionId => DEV_ACTIONS[actionId].group)]

type ControlPanelProps = { isDisabled: boolean; onRunAction: (actionId: DevActionId) => void }

export function ControlPanel({ isDisabled, onRunAction }: ControlPanelProps) {
  const settings = useDevSettings()

  return (
    <ScrollView style={styles.panel}>
      <Text variant="display" isHeading>
        Duskleaf preview
      </Text>
      <Text variant="bodySmall" tone="muted" style={styles.description}>
        These controls are for development only. On a phone they are in the dev menu.
      </Text>
      {ACTION_GROUPS.map(([group, actionIds]) => (
        <View key={group} style={styles.group}>
          <Text variant="caption" tone="muted" isHeading style={styles.groupName}>
            {group}
          </Text>
          <View style={styles.actions}>
            {actionIds.map(actionId => {
              const { label, isActive } = DEV_ACTIONS[actionId]
              return (
                <Chip
                  key={actionId}
                  label={label}
                  role={isActive ? "checkbox" : "button"}
                  isSelected={isActive?.(settings)}
                  isDisabled={isDisabled}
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

const styles = StyleSheet.create({
  panel: { maxWidth: 740, maxHeight: "100%" },
  description: { paddingTop: 4, paddingBottom: 16 },
  group: { flexDirection: "row", paddingVertical: 8, borderTopWidth: 1, borderColor: "#8c849c40" },
  groupName: { width: 104, paddingTop: 13 },
  actions: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
})
