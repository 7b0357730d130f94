import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Notice } from "@/components/ui/Notice"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { FileSpreadsheet } from "@/lib/theme/icons"

import { ImportHeader } from "./ImportHeader"
import { ImportIllustration } from "./ImportIllustration"

type ImportIntroductionProps = { isPicking: boolean; onPickFile: () => void }

export function ImportIntroduction({ isPicking, onPickFile }: ImportIntroductionProps) {
  const { t } = useTranslation()
  return (
    <ScrollScreen
      header={<ImportHeader />}
      footer={
        <Button
          label={t("importing.pickFile")}
          icon={FileSpreadsheet}
          isLoading={isPicking}
          onPress={onPickFile}
        />
      }
    >
      <EmptyState
        illustration={<ImportIllustration />}
        title={t("importing.introduction.title")}
        body={t("importing.introduction.body")}
        className="py-1"
      />
      <Notice
        title={t("importing.introduction.hintTitle")}
        body={t("importing.introduction.hintBody")}
      />
    </ScrollScreen>
  )
}
