import type { UseMutationResult } from "@tanstack/react-query"
import { useEffect, useRef, useState } from "react"

import { createProgressReporter, type ProgressReporter } from "./progress"

export type TaskRequest<Input> = { input: Input; reportProgress: ProgressReporter }

export type TaskState<Result> = {
  status: "idle" | "pending" | "error" | "success"
  /** From 0 to 1. */
  progress: number
  result: Result | undefined
  error: Error | null
  retry: () => void
  /** Cancels the task if it is pending, and makes it idle. */
  reset: () => void
}

export type Task<Input, Result> = TaskState<Result> & { start: (input: Input) => void }

/** Adds progress and cancellation to `mutation`. Unmounting cancels it. */
export function useCancellableTask<Input, Result>(
  mutation: UseMutationResult<Result, Error, TaskRequest<Input>>,
): Task<Input, Result> {
  const [progress, setProgress] = useState(0)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function start(input: Input): void {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    setProgress(0)
    const reportProgress = createProgressReporter(controllerRef.current.signal, setProgress)
    mutation.mutate({ input, reportProgress })
  }

  function retry(): void {
    if (mutation.variables) start(mutation.variables.input)
  }

  function reset(): void {
    controllerRef.current?.abort()
    mutation.reset()
  }

  const { status, data: result, error } = mutation
  return { status, progress, result, error, start, retry, reset }
}
