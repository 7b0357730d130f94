import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { DecorativeCardFan } from "@/components/cards/CardFan"
import { RestoreFlow } from "@/components/dataTransfer/backup/RestoreFlow"
import { useBackupPicker } from "@/components/dataTransfer/backup/useBackupPicker"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showSaveError } from "@/components/ui/showToast"
import { useUserId } from "@/lib/account/store"
import { useServices } from "@/lib/services"
import { useUpdateSettings } from "@/lib/settings/store"
import { ArchiveRestore, LogIn } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"

import type { StepProps } from "./steps"

/** A restore or a sign-in supplies the profile, so either one completes the onboarding. */
export function ExistingJournalStep({ navigation }: StepProps) {
  const { t } = useTranslation()
  const { apiUrl } = useServices()
  const isShortScreen = useIsShortScreen()
  const isSignedIn = useUserId() !== null
  const { validation, isPicking, pickBackup } = useBackupPicker()
  const { mutate: updateSettings } = useUpdateSettings()

  function completeOnboarding() {
    updateSettings({ hasCompletedOnboarding: true }, { onError: showSaveError })
  }

  const handleSignIn = useEffectEvent(completeOnboarding)
  useEffect(() => {
    if (isSignedIn) handleSignIn()
  }, [isSignedIn])

  if (validation.status !== "idle") {
    return (
      <RestoreFlow
        validation={validation}
        onPickFile={pickBackup}
        onComplete={completeOnboarding}
      />
    )
  }

  return (
    <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
      <EmptyState
        illustration={<DecorativeCardFan cardWidth={isShortScreen ? 56 : 96} />}
        title={t("onboarding.existingJournal.title")}
        body={t("onboarding.existingJournal.body")}
        className="pt-0"
      >
        <ListSection>
          <ListRow
            icon={ArchiveRestore}
            label={t("exporting.restore.label")}
            description={t("onboarding.existingJournal.backupDescription")}
            isLoading={isPicking}
            onPress={pickBackup}
          />
          {apiUrl !== null && (
            <ListRow
              icon={LogIn}
              label={t("onboarding.existingJournal.signIn")}
              description={t("onboarding.existingJournal.signInDescription")}
              onPress={() => navigation.navigate("SignIn")}
            />
          )}
        </ListSection>
      </EmptyState>
    </ScrollScreen>
  )
}
