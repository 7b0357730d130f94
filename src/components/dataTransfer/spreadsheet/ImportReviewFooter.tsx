import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { useBottomInset } from "@/lib/theme/layout"

export type ImportActionProps = {
  /** True while the preview is being rebuilt for a changed choice or another file. */
  isUpdating: boolean
  hasFailed: boolean
  onImport: () => void
  onPickFile: () => void
}

type ImportReviewFooterProps = ImportActionProps & {
  newCount: number
  updateCount: number
  onHeightChange: (height: number) => void
}

export function ImportReviewFooter({
  newCount,
  updateCount,
  isUpdating,
  hasFailed,
  onImport,
  onPickFile,
  onHeightChange,
}: ImportReviewFooterProps) {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()

  function getSubmitLabel() {
    if (updateCount === 0) return t("importing.submit", { count: newCount })
    if (newCount === 0) return t("importing.updates.submit", { count: updateCount })
    return t("importing.updates.submitWithNew", { newCount, updateCount })
  }

  return (
    <View
      className="gap-2 px-5 py-3"
      style={{ marginBottom: bottomInset }}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {hasFailed && <Notice variant="danger" body={t("importing.failure")} />}
      {newCount + updateCount > 0 ? (
        <Button label={getSubmitLabel()} isLoading={isUpdating} onPress={onImport} />
      ) : (
        <Button
          label={t("importing.pickAnotherFile")}
          variant="secondary"
          isLoading={isUpdating}
          onPress={onPickFile}
        />
      )}
    </View>
  )
}
