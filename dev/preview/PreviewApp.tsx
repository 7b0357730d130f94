import { Suspense } from "react"

import { PreviewMessage } from "./PreviewMessage"
import { useSqliteWorkerStatus } from "./sqliteWorker"
import { DevApp, type DevAppProps } from "../controls/DevApp"

const MESSAGES = {
  blocked: {
    title: "Already open in another tab",
    body: "The preview runs in one tab at a time. Close the other tab and it continues here.",
  },
  failed: {
    title: "No storage in this browser",
    body: "Open the preview at localhost in a current browser, outside private browsing.",
  },
}

export function PreviewApp({ environmentPromise }: DevAppProps) {
  const status = useSqliteWorkerStatus()

  if (status === "blocked" || status === "failed") return <PreviewMessage {...MESSAGES[status]} />

  return (
    <Suspense>
      <DevApp environmentPromise={environmentPromise} />
    </Suspense>
  )
}
