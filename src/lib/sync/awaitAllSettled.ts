/** Rejects like `Promise.all`, but only after all `tasks` have settled, so none outlives its cycle. */
export async function awaitAllSettled(tasks: (Promise<unknown> | null)[]): Promise<void> {
  await Promise.allSettled(tasks)
  await Promise.all(tasks)
}
