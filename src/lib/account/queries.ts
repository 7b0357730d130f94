import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"

import { requestCode, verifyCode, verifyIdToken } from "@/lib/api/authRoutes"
import type { ApiSchemas } from "@/lib/api/types"
import type { SessionFlag } from "@/lib/database/types"
import { useLanguage } from "@/lib/i18n/i18n"
import { useDatabase } from "@/lib/records/context"
import { refreshJournalQueries, useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import { getOwnerId } from "@/lib/records/scope"
import { useServices, type OAuthProvider } from "@/lib/services"

import { acknowledgeDeletion, deleteAccount } from "./accountDeletion"
import { createDevice, type Device } from "./device"
import { eraseJournal } from "./erasure"
import { listMergeOffers, mergeOfferedRows, type MergeOffer, type MergeSource } from "./guestMerge"
import type { Session, VerifiedIdentity } from "./schema"
import {
  fetchSignInOffers,
  signOut,
  startSession,
  type SignInRequest,
  type SignOutOptions,
} from "./session"
import { hasSessionFlag, setSessionFlag } from "./storage"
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
      return { method: provider, email, tokens, idToken: credential.idToken }
    },
  })
}

export function useListSignInOffers(): Mutation<VerifiedIdentity, MergeOffer[]> {
  const device = useDevice()
  return useMutation({ mutationFn: identity => fetchSignInOffers(device, identity) })
}

/** The rows on this device that the shown account has not taken. */
export function useMergeOffers(): UseQueryResult<MergeOffer[]> {
  return useJournalQuery(["mergeOffers"], (database, scope) =>
    listMergeOffers(database, getOwnerId(scope)),
  )
}

export function useMergeOfferedRows(): Mutation<MergeSource[]> {
  const { keyValueStorage } = useServices()
  return useJournalMutation((database, sources, scope) =>
    mergeOfferedRows({ database, keyValueStorage }, getOwnerId(scope), sources),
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

export function useSessionFlag(name: SessionFlag): boolean {
  return (
    useJournalQuery(["sessionFlag", name], database => hasSessionFlag(database, name)).data ?? false
  )
}

export function useClearSessionFlag(): Mutation<SessionFlag> {
  return useJournalMutation((database, name) => setSessionFlag(database, name, false))
}

export function useEraseJournal(): Mutation<void> {
  const services = useServices()
  return useJournalMutation<void, void>((database, _input, scope) =>
    eraseJournal({ ...services, database }, getOwnerId(scope)),
  )
}
