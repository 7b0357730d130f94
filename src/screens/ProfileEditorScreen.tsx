import { ProfileEditor, type ProfileDraftValues } from "@/components/profile/ProfileEditor"
import { DraftGate } from "@/components/records/drafts/DraftGate"
import { useProfile } from "@/lib/profile/store"
import type { Profile } from "@/lib/records/types"
import type { RootScreenProps } from "@/navigation/routes"

export function ProfileEditorScreen({ navigation }: RootScreenProps<"ProfileEditor">) {
  const { penName, archetype } = useProfile()

  return (
    <DraftGate<Profile, ProfileDraftValues>
      recordType="profile"
      recordId={undefined}
      // An owner has one profile.
      isSameSubject={() => true}
      buildValues={() => ({ penName, archetype, baseValues: { penName, archetype } })}
    >
      {session => <ProfileEditor session={session} onSaved={navigation.goBack} />}
    </DraftGate>
  )
}
