import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { Notice } from "@/components/ui/Notice"
import { showToast } from "@/components/ui/showToast"
import { useKnownCards, useRenameCard } from "@/lib/decks/cards/queries"
import { planRename } from "@/lib/decks/cards/rename"
import { renameFormSchema } from "@/lib/decks/cards/schema"
import { useLanguage } from "@/lib/i18n/i18n"
import type { ResolvedCard } from "@/lib/records/collection"
import { useCollection } from "@/lib/records/context"
import { MAX_CARD_NAME_LENGTH } from "@/lib/records/schemas/reading"

type RenameCardDialogProps = { card: ResolvedCard; onClose: () => void }

/** Mount it only while it is open. */
export function RenameCardDialog({ card, onClose }: RenameCardDialogProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const cardsQuery = useKnownCards(card)
  const rename = useRenameCard()
  const { control, handleSubmit } = useForm({
    defaultValues: { name: card.name },
    resolver: zodResolver(renameFormSchema),
    mode: "onChange",
  })
  const list = { collection: useCollection(), deck: card, knownCards: cardsQuery.cards }
  const plan = planRename(list, card, useWatch({ control, name: "name" }))
  const isMerge = plan.action === "merge"
  // Without the deck's cards, the dialog could not announce a merge.
  const canSubmit = !cardsQuery.isPending && !cardsQuery.isError && plan.action !== "reject"

  function handleRenamed() {
    showToast(t(isMerge ? "decks.card.rename.merged" : "decks.card.rename.renamed"))
    onClose()
  }

  const submitName = handleSubmit(({ name }) => {
    if (name === card.name && !isMerge) onClose()
    else if (canSubmit) rename.mutate({ card, name, language }, { onSuccess: handleRenamed })
  })

  return (
    <ConfirmDialog
      isOpen
      title={t("decks.card.rename.title")}
      body={t("decks.card.rename.body")}
      confirmLabel={t(isMerge ? "decks.card.rename.confirmMerge" : "decks.card.rename.action")}
      isConfirmDisabled={!canSubmit}
      isLoading={rename.isPending}
      onConfirm={submitName}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t("decks.card.rename.label")}
        characterLimit={MAX_CARD_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        // A merge cannot be undone, so it needs its own button.
        onSubmitEditing={isMerge ? undefined : () => submitName()}
      />
      {plan.action !== "rename" && (
        <Notice
          variant={isMerge ? "info" : "danger"}
          body={t(`decks.card.rename.${plan.action}`, { name: plan.otherCard.name })}
        />
      )}
      {(rename.isError || cardsQuery.isError) && (
        <Notice variant="danger" body={t("decks.card.rename.failed")} />
      )}
    </ConfirmDialog>
  )
}
