import { useTranslation } from "react-i18next"

import { SpreadChooser } from "@/components/editor/spread/SpreadChooser"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import type { EditorScreenProps } from "@/navigation/routes"

export function SpreadChooserScreen({ navigation }: EditorScreenProps<"SpreadChooser">) {
  const { t } = useTranslation()

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("spreads.choose")} onClose={navigation.goBack} />}
      className="gap-1.5"
    >
      <SpreadChooser />
    </ScrollScreen>
  )
}
