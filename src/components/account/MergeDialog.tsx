import { xor } from "es-toolkit/array/xor"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { CheckboxRow } from "@/components/ui/CheckboxRow"
import { Dialog } from "@/components/ui/Dialog"
import type { MergeOffer, MergeSource } from "@/lib/account/guestMerge"

import { describeCounts } from "./describeCounts"

type MergeDialogProps = {
  offers: MergeOffer[]
  isLoading: boolean
  onAnswer: (acceptedSources: MergeSource[]) => void
}

/** Only its buttons close it, so that a tap on the backdrop cannot leave rows without a backup. */
export function MergeDialog({ offers, isLoading, onAnswer }: MergeDialogProps) {
  const { t } = useTranslation()
  const defaultSources = offers
    .map(offer => offer.source)
    .filter(source => source !== "deletedAccount")
  const [sources, setSources] = useState<MergeSource[]>(defaultSources)
  const [firstOffer] = offers
  // A single offer that is selected by default needs no checkbox.
  const onlySource = offers.length === 1 ? defaultSources[0] : undefined

  return (
    <Dialog
      isOpen
      title={
        firstOffer && onlySource
          ? t(`account.merge.titles.${onlySource}`, {
              records: describeCounts(firstOffer.counts, t),
            })
          : t("account.merge.title")
      }
      body={t(
        onlySource === "previousAccount"
          ? "account.merge.previousAccountBody"
          : "account.merge.body",
      )}
      onClose={() => {}}
    >
      {!onlySource && (
        <View>
          {offers.map(({ source, counts }) => (
            <CheckboxRow
              key={source}
              label={t(`account.merge.sources.${source}`, { records: describeCounts(counts, t) })}
              isChecked={sources.includes(source)}
              onChange={() => setSources(xor(sources, [source]))}
            />
          ))}
        </View>
      )}
      <View className="gap-2 pt-1">
        <Button
          label={t("account.merge.confirm")}
          isLoading={isLoading}
          isDisabled={sources.length === 0}
          onPress={() => onAnswer(sources)}
        />
        <Button
          label={t("account.merge.decline")}
          variant="secondary"
          isDisabled={isLoading}
          onPress={() => onAnswer([])}
        />
      </View>
    </Dialog>
  )
}
