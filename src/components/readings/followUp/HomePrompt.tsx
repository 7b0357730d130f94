import { useTranslation } from "react-i18next"

import { useFollowUpPrompt } from "@/lib/readings/followUp/queries"

import { DuePrompt } from "./DuePrompt"
import { PromptPanel } from "./PromptPanel"

export function HomePrompt() {
  const { t } = useTranslation()
  const { data: prompt } = useFollowUpPrompt()

  if (!prompt) return null
  if (prompt.kind === "due") return <DuePrompt key={prompt.reading.id} reading={prompt.reading} />

  return (
    <PromptPanel
      overline={t("followUp.anniversary.overline")}
      title={t("followUp.anniversary.title", { count: prompt.yearCount })}
      reading={prompt.reading}
    />
  )
}
