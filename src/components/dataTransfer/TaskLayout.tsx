import { usePreventRemove } from "@react-navigation/native"
import type { ReactNode } from "react"

import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"

type TaskLayoutProps = { onClose: () => void; footer?: ReactNode; children: ReactNode }

/** Android Back and the iOS swipe close the task, not the screen that started it. */
export function TaskLayout({ onClose, footer, children }: TaskLayoutProps) {
  usePreventRemove(true, onClose)

  return (
    <ScrollScreen header={<ScreenHeader onClose={onClose} />} footer={footer}>
      {children}
    </ScrollScreen>
  )
}
