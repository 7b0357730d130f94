import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"

import { CardListPanel } from "@/components/decks/cards/CardListPanel"
import { DiscardDialog } from "@/components/records/drafts/DiscardDialog"
import { Button } from "@/components/ui/Button"
import { Notice } from "@/components/ui/Notice"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { previewCardList } from "@/lib/decks/cards/cardList"
import { useAddCards, useKnownCards } from "@/lib/decks/cards/queries"
import { useCollection } from "@/lib/records/context"
import { useDiscardGuard } from "@/lib/records/drafts/useDiscardGuard"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import type { RootScreenProps } from "@/navigation/routes"

/** In points. A longer list scrolls inside the field, which keeps the preview in view. */
const FIELD_HEIGHT = 168

export function AddCardsScreen({ navigation, route }: RootScreenProps<"AddCards">) {
  const { t } = useTranslation()
  const deck = route.params
  const [text, setText] = useState("")
  const previewText = useDeferredValue(text)
  const list = { collection: useCollection(), deck, knownCards: useKnownCards(deck).cards }
  const { newNames, knownNames, issue } = previewCardList(list, previewText)
  const addition = useAddCards()
  const { discardGuard, leaveScreen } = useDiscardGuard(text.trim() !== "")
  const count = newNames.length

  function handleAdded() {
    playSuccessHaptic()
    showToast(t("decks.addCards.added", { count }))
    leaveScreen(navigation.goBack)
  }

  const footer = (
    <>
      {addition.isError && <Notice variant="danger" body={t("decks.addCards.failed")} />}
      <Button
        label={count > 0 ? t("decks.addCards.confirm", { count }) : t("decks.addCards.title")}
        isDisabled={count === 0 || issue !== null || previewText !== text}
        isLoading={addition.isPending}
        onPress={() => addition.mutate({ deck, names: newNames }, { onSuccess: handleAdded })}
      />
    </>
  )

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("decks.addCards.title")} onClose={navigation.goBack} />}
      footer={footer}
    >
      <Text tone="muted">{t("decks.addCards.body")}</Text>
      <TextField
        label={t("decks.addCards.label")}
        placeholder={t("decks.addCards.placeholder")}
        value={text}
        onChangeText={setText}
        error={issue ? t(`decks.addCards.issues.${issue.code}`, issue) : undefined}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        style={{ height: FIELD_HEIGHT }}
      />
      <CardListPanel newNames={newNames} knownNames={knownNames} />
      <DiscardDialog {...discardGuard} />
    </ScrollScreen>
  )
}
