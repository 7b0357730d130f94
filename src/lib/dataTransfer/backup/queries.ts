import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query"
import { useId } from "react"

import { useLanguage } from "@/lib/i18n/i18n"
import { restoreProfileChoices, useProfile } from "@/lib/profile/store"
import { useJournalAccess, useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import { useServices, type InputFile } from "@/lib/services"
import { useCancellableTask, type Task, type TaskRequest } from "@/lib/utils/useCancellableTask"

import { countChanges, planRestore, type ChangeCounts } from "./planRestore"
import { restoreBackup, type RestoreSummary } from "./restoreBackup"
import { validateBackup, type ValidatedBackup } from "./validateBackup"
import { writeBackup, type BackupFile } from "./writeBackup"

export type RestoreOutcome = RestoreSummary & { isProfileRestored: boolean }

export function useWriteBackup(): Task<void, BackupFile> {
  const services = useServices()
  const { database, getScope } = useJournalAccess()
  const profile = useProfile()
  const language = useLanguage()
  const mutation = useMutation({
    mutationFn: ({ reportProgress }: TaskRequest<void>) =>
      writeBackup(services, { database, scope: getScope(), profile, language }, reportProgress),
  })
  return useCancellableTask(mutation)
}

/** The result is null when the user cancels. */
export function usePickBackupFile(): UseMutationResult<InputFile | null, Error, void> {
  const { documents } = useServices()
  return useMutation({ mutationFn: () => documents.pickFile() })
}

export function useValidateBackup(): Task<InputFile, ValidatedBackup> {
  const mutation = useMutation({
    mutationFn: ({ input, reportProgress }: TaskRequest<InputFile>) =>
      validateBackup(input, reportProgress),
  })
  return useCancellableTask(mutation)
}

/** What `useRestoreBackup` would change. */
export function useChangeCounts(backup: ValidatedBackup): UseQueryResult<ChangeCounts> {
  return useJournalQuery(["restoreChangeCounts", useId()], async (database, scope) =>
    countChanges(await planRestore(database, backup.records, scope)),
  )
}

export function useRestoreBackup(): Task<ValidatedBackup, RestoreOutcome> {
  const services = useServices()
  const mutation = useJournalMutation(
    async (database, { input, reportProgress }: TaskRequest<ValidatedBackup>, scope) => {
      const summary = await restoreBackup({ ...services, database }, input, scope, reportProgress)
      return { ...summary, isProfileRestored: await restoreProfileChoices(services, input.profile) }
    },
  )
  return useCancellableTask(mutation)
}
