import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { MAX_DECK_NAME_LENGTH } from "@/lib/records/schemas/deck"
import { createTextSchema } from "@/lib/records/schemas/fields"

const deckNameSchema = z.object({ name: createTextSchema(MAX_DECK_NAME_LENGTH) })

type DeckNameDialogProps = {
  initialName: string
  onConfirm: (name: string) => void
  onClose: () => void
}

export function DeckNameDialog({ initialName, onConfirm, onClose }: DeckNameDialogProps) {
  const { t } = useTranslation()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(deckNameSchema),
  })
  const submitName = handleSubmit(({ name }) => onConfirm(name))

  function requestClose() {
    const name = getValues("name").trim()
    if (name === "" || name === initialName) onClose()
    else setIsConfirmingDiscard(true)
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardDialog isOpen onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    )
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("editor.deck.nameTitle")}
      confirmLabel={t("common.done")}
      onConfirm={submitName}
      onClose={requestClose}
    >
      <ControlledTextField
        control={control}
        name="name"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t("editor.deck.name")}
        characterLimit={MAX_DECK_NAME_LENGTH}
        onSubmitEditing={() => submitName()}
      />
    </ConfirmDialog>
  )
}
