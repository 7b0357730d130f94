import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { CloudMoon } from "@/lib/theme/icons"

import { EmptyState } from "./EmptyState"

type ErrorStateProps = {
  onRetry: () => void
  title?: string
  body?: string
  /** Further buttons, below Retry. */
  children?: ReactNode
}

export function ErrorState({ onRetry, title, body, children }: ErrorStateProps) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={CloudMoon}
      title={title ?? t("common.errorTitle")}
      body={body ?? t("common.errorBody")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    >
      {children}
    </EmptyState>
  )
}
