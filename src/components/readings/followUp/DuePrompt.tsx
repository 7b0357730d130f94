import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import type { Reading } from "@/lib/records/types"
import { PencilLine } from "@/lib/theme/icons"

import { RescheduleSheet } from "../RescheduleSheet"
import { PromptPanel } from "./PromptPanel"

type DuePromptProps = { reading: Reading }

export function DuePrompt({ reading }: DuePromptProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <PromptPanel overline={t("followUp.due")} title={t("followUp.question")} reading={reading}>
        <View className="flex-row flex-wrap items-center justify-between px-1">
          <Chip
            icon={PencilLine}
            label={t("followUp.write")}
            onPress={() =>
              navigation.navigate("ReadingEditor", { readingId: reading.id, isOutcomeOnly: true })
            }
          />
          <Button
            variant="ghost"
            size="compact"
            label={t("followUp.postpone.action")}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </PromptPanel>
      <RescheduleSheet
        reading={reading}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
