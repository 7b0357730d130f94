import { without } from "es-toolkit/array/without"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { LabelSuggestions } from "@/components/records/LabelSuggestions"
import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { Dialog } from "@/components/ui/Dialog"
import { TextField } from "@/components/ui/TextField"
import { useUsedLabels } from "@/lib/readings/queries"
import { mergeTags, suggestLabels } from "@/lib/readings/tags"
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, readingContentSchema } from "@/lib/records/schemas/reading"
import { Hash, X } from "@/lib/theme/icons"

type TagsChipProps = { value: string[]; onChange: (tags: string[]) => void }

export function TagsChip(props: TagsChipProps) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const title = t("reading.tags.title")

  return (
    <>
      <Chip
        icon={Hash}
        label={props.value.join(", ") || title}
        aria-label={[title, ...props.value].join(", ")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <TagsDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}

/**
 * Reports the typed text as a tag on each keystroke, so that the draft holds it. Text over a limit
 * is not reported, and keeps the dialog open.
 */
function TagsDialog({ value, onChange, onClose }: TagsChipProps & { onClose: () => void }) {
  const { t } = useTranslation()
  const usedTags = useUsedLabels().data?.tags ?? []
  const [{ tags, input }, setState] = useState({ tags: value, input: "" })
  const mergedTags = mergeTags(tags, input, usedTags)
  const isValid = areTagsValid(mergedTags)
  const limitMessage =
    mergedTags.length > MAX_TAG_COUNT
      ? t("reading.tags.tooMany", { maxCount: MAX_TAG_COUNT })
      : t("reading.tags.tooLong", { maxLength: MAX_TAG_LENGTH })

  function updateState(nextTags: string[], nextInput: string) {
    setState({ tags: nextTags, input: nextInput })
    const nextValue = mergeTags(nextTags, nextInput, usedTags)
    if (areTagsValid(nextValue)) onChange(nextValue)
  }

  function closeDialog() {
    if (isValid) onClose()
  }

  return (
    <Dialog isOpen title={t("reading.tags.title")} onClose={closeDialog}>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {tags.map((tag, index) => (
            <Chip
              key={index}
              label={tag}
              trailingIcon={X}
              isSelected
              aria-label={t("reading.tags.remove", { tag })}
              onPress={() => updateState(without(tags, tag), input)}
            />
          ))}
        </View>
      )}
      <TextField
        autoFocus
        autoCapitalize="none"
        submitBehavior="submit"
        label={t("reading.tags.field")}
        placeholder={t("reading.tags.placeholder")}
        value={input}
        error={isValid ? undefined : limitMessage}
        onChangeText={text => updateState(tags, text)}
        onSubmitEditing={() => isValid && updateState(mergedTags, "")}
      />
      <LabelSuggestions
        labels={suggestLabels(usedTags, input, tags)}
        onSelect={tag => updateState([...tags, tag], "")}
      />
      <Button label={t("common.done")} isDisabled={!isValid} onPress={closeDialog} />
    </Dialog>
  )
}

function areTagsValid(tags: string[]): boolean {
  return readingContentSchema.shape.tags.safeParse(tags).success
}
