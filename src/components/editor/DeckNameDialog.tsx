import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { ControlledTextField } from "@/components/drafts/ControlledTextField"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { MAX_DECK_NAME_LENGTH } from "@/lib/decks/schema"
import { createTextSchema } from "@/lib/text/schema"

const deckNameSchema = z.object({ name: createTextSchema(MAX_DECK_NAME_LENGTH) })

type DeckNameDialogProps = {
  initialName: string
  onConfirm: (name: string) => void
  onClose: () => void
}

export function DeckNameDialog({ initialName, onConfirm, onClose }: DeckNameDialogProps) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(deckNameSchema),
  })
  const submitName = handleSubmit(({ name }) => onConfirm(name))

  return (
    <ConfirmDialog
      isOpen
      title={t("editor.deck.nameTitle")}
      confirmLabel={t("common.done")}
      onConfirm={submitName}
      onClose={onClose}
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
