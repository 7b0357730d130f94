import { xor } from "es-toolkit/array/xor"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import {
  listPrivateFields,
  removePrivateFields,
  type PrivateField,
} from "@/lib/dataTransfer/sharing/privateFields"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { FileText, MessageSquareText } from "@/lib/theme/icons"

const LABEL_KEYS = {
  cardNotes: "exporting.reading.cardNotes",
  notes: "reading.notes",
  outcome: "editor.outcome",
  tags: "reading.tags.title",
  querent: "exporting.reading.querent",
} as const satisfies Record<PrivateField, string>

/** Receives the reading without the private fields that the user left unselected. */
type ShareHandler = (sharedContent: ReadingContent) => void

type ShareReadingSheetProps = {
  content: ReadingContent
  onSharePdf: ShareHandler
  onShareText: ShareHandler
  onClose: () => void
}

export function ShareReadingSheet({
  content,
  onSharePdf,
  onShareText,
  onClose,
}: ShareReadingSheetProps) {
  const { t } = useTranslation()
  const [includedFields, setIncludedFields] = useState<PrivateField[]>([])
  const privateFields = listPrivateFields(content)

  function submitContent(onShare: ShareHandler) {
    // On iOS this sheet would cover the system's share sheet.
    onClose()
    onShare(removePrivateFields(content, includedFields))
  }

  return (
    <Sheet isOpen title={t("exporting.reading.title")} onClose={onClose}>
      <Text variant="bodySmall" tone="muted">
        {t("exporting.reading.body")}
      </Text>
      {privateFields.length > 0 && (
        <View className="pt-2">
          <Text variant="caption" tone="muted" isHeading className="pb-1">
            {t("exporting.reading.privateFields")}
          </Text>
          {privateFields.map(field => (
            <CheckboxRow
              key={field}
              label={t(LABEL_KEYS[field])}
              isChecked={includedFields.includes(field)}
              onChange={() => setIncludedFields(xor(includedFields, [field]))}
            />
          ))}
        </View>
      )}
      <Button
        label={t("exporting.reading.pdf")}
        icon={FileText}
        className="mt-2"
        onPress={() => submitContent(onSharePdf)}
      />
      <Button
        label={t("exporting.reading.text")}
        icon={MessageSquareText}
        variant="secondary"
        onPress={() => submitContent(onShareText)}
      />
    </Sheet>
  )
}
