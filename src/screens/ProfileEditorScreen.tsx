import { pickBy } from "es-toolkit/object/pickBy"
import { useController, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ArchetypePicker } from "@/components/profile/ArchetypePicker"
import { PenNameField } from "@/components/profile/PenNameField"
import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import { useUpdateProfile } from "@/lib/profile/queries"
import { useProfile } from "@/lib/profile/store"
import { useProfileForm } from "@/lib/profile/useProfileForm"
import { useDiscardGuard } from "@/lib/records/drafts/useDiscardGuard"
import type { RootScreenProps } from "@/navigation/routes"

export function ProfileEditorScreen({ navigation }: RootScreenProps<"ProfileEditor">) {
  const { t } = useTranslation()
  const { penName, archetype } = useProfile()
  const { mutate: updateProfile, isPending, isError } = useUpdateProfile()
  const { control, handleSubmit } = useProfileForm({ penName, archetype })
  const { isDirty, dirtyFields } = useFormState({ control })
  const { field: archetypeField } = useController({ control, name: "archetype" })
  const { discardGuard, leaveScreen } = useDiscardGuard(isDirty)

  const submitForm = handleSubmit(values => {
    // An unchanged field is omitted, because another device may have changed it.
    const changes = pickBy(values, (_value, field) => Boolean(dirtyFields[field]))
    updateProfile(changes, { onSuccess: () => leaveScreen(navigation.goBack) })
  })
  const draftStatus = {
    discardGuard,
    isTaskRunning: isPending,
    hasSaveFailed: isError,
    hasWriteFailed: false,
  }

  return (
    <ScrollScreen
      header={
        <EditorHeader title={t("profile.editTitle")} draft={draftStatus} onSave={submitForm} />
      }
    >
      <PenNameField control={control} />
      <View className="gap-2">
        <Text variant="caption" tone="muted" aria-hidden>
          {t("profile.archetype")}
        </Text>
        <ArchetypePicker value={archetypeField.value} onChange={archetypeField.onChange} />
      </View>
    </ScrollScreen>
  )
}
