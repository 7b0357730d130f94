import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { SheetScreen } from "@/components/ui/SheetScreen"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { TextField } from "@/components/ui/TextField"
import { updateSpread, useReadingForm, useSpreadValues } from "@/lib/editor/context"
import type { CardTarget } from "@/lib/editor/pickerState"
import { removeCard, setPositionLabel, swapCards, updateCard } from "@/lib/editor/placement"
import { findCard, getPositionLabel, getPositionTitle, listOrders } from "@/lib/editor/positions"
import { isValidPosition } from "@/lib/editor/schema"
import { MAX_LABEL_LENGTH } from "@/lib/records/schemas/reading"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { ArrowDown, ArrowLeft, ArrowRight, PencilLine, Replace, Trash } from "@/lib/theme/icons"

import { CardSummary } from "./CardSummary"
import { SheetScrollView } from "../cardPicker/SheetScrollView"

type CardOptionsProps = {
  cardId: string
  onOpenPicker: (target: CardTarget) => void
  onClose: () => void
}

export function CardOptions({ cardId, onOpenPicker, onClose }: CardOptionsProps) {
  const { t } = useTranslation()
  const form = useReadingForm()
  const values = useSpreadValues()
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const card = values.cards.find(({ id }) => id === cardId)

  if (!card) return null
  const { order } = card
  const position = getPositionLabel(values, order)
  const orders = listOrders(values)
  const previousOrder = orders[orders.indexOf(order) - 1]
  const nextOrder = orders[orders.indexOf(order) + 1]

  function moveCard(targetOrder = order) {
    playSelectionHaptic()
    updateSpread(form, current => swapCards(current, order, targetOrder))
  }

  function clearPosition() {
    updateSpread(form, current => removeCard(current, order))
    onClose()
  }

  function requestRemoval() {
    if (findCard(form.getValues(), order)?.note) setIsConfirmingRemoval(true)
    else clearPosition()
  }

  return (
    <SheetScreen title={getPositionTitle(values, order, t)} onClose={onClose}>
      <SheetScrollView
        footer={<Button label={t("common.done")} onPress={onClose} />}
        className="gap-3.5"
      >
        <CardSummary card={card} readingDeck={form.getValues("deck")} />
        <TextField
          label={t("cardPicker.position")}
          placeholder={t("cardPicker.positionPlaceholder")}
          enterKeyHint="done"
          value={position}
          onChangeText={text =>
            updateSpread(form, current => setPositionLabel(current, order, text))
          }
          characterLimit={MAX_LABEL_LENGTH}
          error={isValidPosition(position) ? undefined : t("validation.tooLong")}
        />
        <ListSection>
          <SwitchRow
            icon={ArrowDown}
            label={t("reading.reversed")}
            isChecked={card.reversed}
            onChange={reversed =>
              updateSpread(form, current => updateCard(current, order, { reversed }))
            }
          />
          <ListRow
            icon={PencilLine}
            label={t("cardPicker.correct")}
            onPress={() => onOpenPicker({ order, isCorrection: true })}
          />
          <ListRow
            icon={Replace}
            label={t("cardPicker.replace")}
            onPress={() => onOpenPicker({ order })}
          />
          {orders.length > 1 && (
            <>
              <ListRow
                icon={ArrowLeft}
                label={t("cardPicker.moveEarlier")}
                hasChevron={false}
                isDisabled={previousOrder === undefined}
                onPress={() => moveCard(previousOrder)}
              />
              <ListRow
                icon={ArrowRight}
                label={t("cardPicker.moveLater")}
                hasChevron={false}
                isDisabled={nextOrder === undefined}
                onPress={() => moveCard(nextOrder)}
              />
            </>
          )}
          <ListRow
            icon={Trash}
            tone="danger"
            label={t("cardPicker.remove")}
            hasChevron={false}
            onPress={requestRemoval}
          />
        </ListSection>
      </SheetScrollView>
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        isDestructive
        title={t("editor.card.removal.title")}
        body={t("editor.card.removal.body")}
        confirmLabel={t("spreads.designer.remove")}
        onConfirm={clearPosition}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </SheetScreen>
  )
}
