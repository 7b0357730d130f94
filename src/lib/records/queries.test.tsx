import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useIsFetching, QueryClientProvider } from "@tanstack/react-query"
import { renderHook, waitFor, act, render, screen } from "@testing-library/react-native"
import type { PropsWithChildren } from "react"
import { Text } from "react-native"

import { ServicesContext } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/queries"
import { createTestServices } from "@test/createTestServices"
import { insertDeck, createTestDatabase } from "@test/database"

import { JournalContext } from "./context"
import {
  useCollectionRecords,
  useJournalMutation,
  refetchDeferredQueries,
  refreshJournalQueries,
  useJournalQuery,
} from "./queries"

type ParamList = { Query: undefined; Other: undefined }

const Stack = createNativeStackNavigator<ParamList>()

async function createProviders() {
  const services = createTestServices()
  const queryClient = createQueryClient(services.logger)
  const journal = { database: await createTestDatabase(), userId: null, isPremium: false }

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <JournalContext value={journal}>{children}</JournalContext>
        </QueryClientProvider>
      </ServicesContext>
    )
  }

  return { Providers, queryClient }
}

/** Renders a screen that shows how often its query has run, and opens another screen above it. */
async function renderUnfocusedQuery() {
  const { Providers, queryClient } = await createProviders()
  const navigation = createNavigationContainerRef<ParamList>()
  const readResult = jest.fn(async (): Promise<string> => `Read ${readResult.mock.calls.length}`)

  function QueryScreen() {
    return <Text>{useJournalQuery(["test"], readResult).data}</Text>
  }

  await render(
    <NavigationContainer ref={navigation} onStateChange={() => refetchDeferredQueries(queryClient)}>
      <Stack.Navigator>
        <Stack.Screen name="Query" component={QueryScreen} />
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  )
  await screen.findByText("Read 1")
  await act(() => navigation.navigate("Other"))
  return { queryClient, navigation, readResult }
}

it("does not refetch the query of an unfocused screen", async () => {
  const { queryClient, readResult } = await renderUnfocusedQuery()

  await act(() => refreshJournalQueries(queryClient))

  expect(readResult).toHaveBeenCalledTimes(1)
})

it("refetches an invalidated query when its screen regains focus", async () => {
  const { queryClient, navigation } = await renderUnfocusedQuery()
  await act(() => refreshJournalQueries(queryClient))

  await act(() => navigation.goBack())

  expect(await screen.findByText("Read 2")).toBeOnTheScreen()
})

it("does not refetch a valid query when its screen regains focus", async () => {
  const { navigation, readResult } = await renderUnfocusedQuery()

  await act(() => navigation.goBack())

  expect(readResult).toHaveBeenCalledTimes(1)
})

it.each([
  [false, ["Moss"]],
  [true, []],
])(
  "after a write with isCollectionUnchanged %s, the cached decks are %j",
  async (isCollectionUnchanged, expectedNames) => {
    const { result } = await renderHook(
      () => ({
        records: useCollectionRecords().data,
        mutation: useJournalMutation(database => insertDeck(database, { name: "Moss" }), {
          isCollectionUnchanged,
        }),
        fetchCount: useIsFetching(),
      }),
      { wrapper: (await createProviders()).Providers },
    )
    await waitFor(() => expect(result.current.records).toBeDefined())

    await act(() => result.current.mutation.mutateAsync(undefined))
    await waitFor(() => expect(result.current.fetchCount).toBe(0))

    expect(result.current.records?.decks.map(deck => deck.content.name)).toEqual(expectedNames)
  },
)
