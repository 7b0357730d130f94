import { Component, type ReactNode } from "react"

import { ShareLogButton } from "@/components/logging/ShareLog"
import { ErrorState } from "@/components/ui/ErrorState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { i18n } from "@/lib/i18n/i18n"
import type { Logger } from "@/lib/services"

type ErrorBoundaryProps = { logger: Logger; children: ReactNode }
type ErrorBoundaryState = { hasError: boolean }

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(error: unknown) {
    this.props.logger.logError("render", error)
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return (
      <ScrollScreen>
        <ErrorState
          title={i18n.t("startup.crashed.title")}
          body={i18n.t("startup.crashed.body")}
          onRetry={() => this.setState({ hasError: false })}
        >
          <ShareLogButton />
        </ErrorState>
      </ScrollScreen>
    )
  }
}
