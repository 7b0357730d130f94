import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { requestCode, verifyCode, verifyIdToken } from "@/lib/api/authRoutes"
import type { ApiSchemas } from "@/lib/api/types"
import { useLanguage } from "@/lib/i18n/i18n"
import { useDatabase } from "@/lib/records/context"
import { refreshJournalQueries, useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import { getOwnerId } from "@/lib/records/scope"
import { useServices, type OAuthProvider } from "@/lib/services"

import { acknowledgeDeletion, deleteAccount } from "./accountDeletion"
import { createDevice, type Device } from "./device"
import { eraseJournal, listAccountIds } from "./eraseJournal"
import { findUnconfirmedGuestRecords } from "./guestMerge"
import { countLiveRecords, type RecordCounts } from "./recordCounts"
import type { Session, VerifiedIdentity } from "./schema"
import { signOut, startSession, type SignInRequest, type SignOutOptions } from "./session"
import { loadSession } from "./store"

const SESSION_END_ACTIONS = { signOut, deleteAccount }

export type SessionEndAction = keyof typeof SESSION_END_ACTIONS

type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>

/** The mutation's input is an e-mail address. */
export function useRequestCode(): Mutation<string> {
  const language = useLanguage()
  const { sendRequest } = useDevice()
  return useMutation({ mutationFn: email => requestCode(sendRequest, { email, language }) })
}

export function useVerifyCode(): Mutation<ApiSchemas["CodeVerificationRequest"], VerifiedIdentity> {
  const { sendRequest } = useDevice()
  return useMutation({
    mutationFn: async request => {
      const tokens = await verifyCode(sendRequest, request)
      return { method: "email", email: request.email, tokens }
    },
  })
}

/** The result is null if the user cancels. */
export function useVerifyWithProvider(): Mutation<OAuthProvider, VerifiedIdentity | null> {
  const { oauth } = useServices()
  const { sendRequest } = useDevice()
  return useMutation({
    mutationFn: async provider => {
      const credential = await oauth.requestCredential(provider)
      if (!credential) return null
      const { email, ...tokens } = await verifyIdToken(sendRequest, { provider, ...credential })
      return { method: provider, email, tokens }
    },
  })
}

export function useUnconfirmedGuestRecords(): UseQueryResult<RecordCounts | null> {
  return useJournalQuery(["unconfirmedGuestRecords"], findUnconfirmedGuestRecords)
}

/** The records on this device that the signed-in user cannot see. */
export function useOtherOwnerCounts(): UseQueryResult<RecordCounts | null> {
  return useJournalQuery(["otherOwnerCounts"], (database, scope) =>
    countLiveRecords(database, "!=", getOwnerId(scope)),
  )
}

export function useStartSession(): Mutation<SignInRequest, Session> {
  return useSessionMutation(startSession)
}

export function useEndSession(
  action: SessionEndAction,
  session: Session,
): Mutation<SignOutOptions> {
  return useSessionMutation((device, options) =>
    SESSION_END_ACTIONS[action](device, session, options),
  )
}

export function useAcknowledgeDeletion(session: Session): Mutation<SignOutOptions> {
  return useSessionMutation((device, options) => acknowledgeDeletion(device, session, options))
}

function useSessionMutation<Input, Result>(
  changeSession: (device: Device, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const device = useDevice()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: input => changeSession(device, input),
    async onSettled() {
      await loadSession(device)
      // The query keys stay the same when a journal is removed after its session has ended.
      refreshJournalQueries(queryClient)
    },
  })
}

function useDevice(): Device {
  return createDevice(useServices(), useDatabase())
}

export function useHasAccountRecords(): boolean {
  const { data: accountIds = [] } = useJournalQuery(["accountIds"], listAccountIds)
  return accountIds.length > 0
}

export function useEraseJournal(): UseMutationResult<void, Error, void> {
  const services = useServices()
  return useJournalMutation<void, void>(async (database, _input, scope) => {
    const device = { ...services, database }
    await eraseJournal(device, scope.now)
    // The profile on screen may have been that of an erased account.
    await loadSession(device)
  })
}
