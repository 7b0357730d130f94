import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { PhotoField } from "@/components/photos/PhotoField"
import { QuerentChip } from "@/components/readings/labels/QuerentChip"
import { TagsChip } from "@/components/readings/labels/TagsChip"
import { Chip } from "@/components/ui/Chip"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { useReadingForm } from "@/lib/editor/context"
import type { ReadingFormValues } from "@/lib/editor/schema"
import type { PhotoFieldOptions } from "@/lib/photos/usePhotoField"
import {
  MAX_NOTES_LENGTH,
  MAX_OUTCOME_LENGTH,
  MAX_READING_PHOTO_COUNT,
} from "@/lib/records/schemas/reading"
import { PencilLine } from "@/lib/theme/icons"

import { FollowUpChip } from "./FollowUpChip"

type OptionalFieldsProps = Pick<PhotoFieldOptions, "runWithStoredDraft"> & {
  initialValues: ReadingFormValues
}

export function OptionalFields({ initialValues, runWithStoredDraft }: OptionalFieldsProps) {
  const { t } = useTranslation()
  const form = useReadingForm()
  const [photos, tags, querent] = useWatch({
    control: form.control,
    name: ["photos", "tags", "querent"],
  })
  const [areNotesVisible, setAreNotesVisible] = useState(initialValues.notes !== "")

  return (
    <>
      {areNotesVisible && (
        <ControlledTextField
          control={form.control}
          name="notes"
          multiline
          autoFocus={initialValues.notes === ""}
          label={t("reading.notes")}
          characterLimit={MAX_NOTES_LENGTH}
        />
      )}
      {initialValues.outcome !== "" && (
        <ControlledTextField
          control={form.control}
          name="outcome"
          multiline
          label={t("editor.outcome")}
          characterLimit={MAX_OUTCOME_LENGTH}
        />
      )}
      <PhotoField
        photos={photos}
        maxCount={MAX_READING_PHOTO_COUNT}
        onChange={nextPhotos => form.setValue("photos", nextPhotos)}
        runWithStoredDraft={runWithStoredDraft}
      >
        {!areNotesVisible && (
          <Chip
            icon={PencilLine}
            label={t("reading.notes")}
            onPress={() => setAreNotesVisible(true)}
          />
        )}
        <TagsChip value={tags} onChange={value => form.setValue("tags", value)} />
        <QuerentChip value={querent} onChange={value => form.setValue("querent", value)} />
        {initialValues.outcome === "" && <FollowUpChip />}
      </PhotoField>
    </>
  )
}
