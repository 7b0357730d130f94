import { pickBy } from "es-toolkit/object/pickBy"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EditorHeader } from "@/components/records/drafts/EditorHeader"
import { RestoredDraftNotice } from "@/components/records/drafts/RestoredDraftNotice"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Text } from "@/components/ui/Text"
import { updateProfile } from "@/lib/profile/store"
import { useProfileForm, type ProfileFormValues } from "@/lib/profile/useProfileForm"
import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft } from "@/lib/records/drafts/useDraft"
import { useServices } from "@/lib/services"

import { ArchetypePicker } from "./ArchetypePicker"
import { PenNameField } from "./PenNameField"

/** `baseValues` are the profile's values when the draft began. */
export type ProfileDraftValues = ProfileFormValues & { baseValues: ProfileFormValues }

type ProfileEditorProps = { session: DraftSession<ProfileDraftValues>; onSaved: () => void }

export function ProfileEditor({ session, onSaved }: ProfileEditorProps) {
  const { t } = useTranslation()
  const services = useServices()
  const form = useProfileForm(session.values)
  const { field: archetypeField } = useController({ control: form.control, name: "archetype" })
  const draft = useDraft<ProfileFormValues, Partial<ProfileFormValues>, void>({
    session,
    form,
    saveRecord: (_database, { content }) => updateProfile(services, content),
    onSaved,
  })

  const submitForm = form.handleSubmit(values => {
    // An unchanged field is omitted, because another device may have changed it.
    draft.saveContent(pickBy(values, (value, field) => value !== session.values.baseValues[field]))
  })

  return (
    <ScrollScreen
      header={<EditorHeader title={t("profile.editTitle")} draft={draft} onSave={submitForm} />}
    >
      {session.isRestored && <RestoredDraftNotice />}
      <PenNameField control={form.control} />
      <View className="gap-2">
        <Text variant="caption" tone="muted" aria-hidden>
          {t("profile.archetype")}
        </Text>
        <ArchetypePicker value={archetypeField.value} onChange={archetypeField.onChange} />
      </View>
    </ScrollScreen>
  )
}
