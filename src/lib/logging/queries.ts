import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import Constants from "expo-constants"
import { Platform } from "react-native"

import { useServices } from "@/lib/services"

type ShareResult = "shared" | "empty"

/** Opens the share sheet with a copy of the log, unless the log is empty. */
export function useShareLog(): UseMutationResult<ShareResult, Error, void> {
  const { logger, documents } = useServices()

  return useMutation({
    async mutationFn() {
      const log = logger.readLog()
      if (log === "") return "empty"
      const header = `Duskleaf ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}\n`
      const file = await documents.createFile("duskleaf-log.txt")
      await file.appendBytes(new TextEncoder().encode(header + log))
      await documents.shareFile(await file.close(), "text/plain")
      return "shared"
    },
  })
}
