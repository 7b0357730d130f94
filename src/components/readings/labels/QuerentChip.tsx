import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { LabelSuggestions } from "@/components/records/LabelSuggestions"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { Dialog } from "@/components/ui/Dialog"
import { TextField } from "@/components/ui/TextField"
import { getQuerentLabel } from "@/lib/readings/labels"
import { useUsedLabels } from "@/lib/readings/queries"
import { suggestLabels } from "@/lib/readings/tags"
import { MAX_QUERENT_LENGTH, readingContentSchema } from "@/lib/records/schemas/reading"
import { UserRound } from "@/lib/theme/icons"

const querentSchema = readingContentSchema.shape.querent

type QuerentChipProps = { value: string | null; onChange: (querent: string | null) => void }

export function QuerentChip(props: QuerentChipProps) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  return (
    <>
      <Chip
        icon={UserRound}
        label={getQuerentLabel(props.value, t)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <QuerentDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}

/**
 * Reports the name on each keystroke, so that the draft holds it. A name over the limit is not
 * reported, and keeps the dialog open.
 */
function QuerentDialog({ value, onChange, onClose }: QuerentChipProps & { onClose: () => void }) {
  const { t } = useTranslation()
  const usedQuerents = useUsedLabels().data?.querents ?? []
  const [typedName, setTypedName] = useState<string | null>(null)
  const input = typedName ?? value ?? ""
  const isValid = querentSchema.safeParse(input).success

  function changeName(name: string) {
    setTypedName(name)
    const { success, data } = querentSchema.safeParse(name)
    if (success) onChange(data || null)
  }

  function selectQuerent(querent: string | null) {
    onChange(querent)
    onClose()
  }

  function closeDialog() {
    if (isValid) onClose()
  }

  return (
    <Dialog
      isOpen
      title={t("reading.querent.title")}
      body={t("reading.querent.body")}
      onClose={closeDialog}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        label={t("reading.querent.field")}
        value={input}
        characterLimit={MAX_QUERENT_LENGTH}
        error={isValid ? undefined : t("validation.tooLong")}
        onChangeText={changeName}
        onSubmitEditing={closeDialog}
      />
      <LabelSuggestions
        labels={suggestLabels(usedQuerents, typedName ?? "", [input])}
        onSelect={selectQuerent}
      />
      <View className="gap-1">
        <Button label={t("common.done")} isDisabled={!isValid} onPress={closeDialog} />
        {input !== "" && (
          <Button
            variant="ghost"
            label={t("reading.querent.clear")}
            onPress={() => selectQuerent(null)}
          />
        )}
      </View>
    </Dialog>
  )
}
