import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { PhotoField } from "@/components/photos/PhotoField"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import type { PhotoFieldOptions } from "@/lib/photos/usePhotoField"
import { MAX_DECK_PHOTO_COUNT } from "@/lib/records/schemas/deck"

import { FieldGroup } from "./FieldGroup"

type DeckPhotoFieldProps = Pick<PhotoFieldOptions, "runWithStoredDraft"> & { form: DeckForm }

export function DeckPhotoField({ form: { control }, runWithStoredDraft }: DeckPhotoFieldProps) {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: "photos" }).field

  return (
    <FieldGroup label={t("decks.editor.photos")} hint={t("decks.editor.coverHint")}>
      <PhotoField
        photos={value}
        maxCount={MAX_DECK_PHOTO_COUNT}
        onChange={onChange}
        runWithStoredDraft={runWithStoredDraft}
      />
    </FieldGroup>
  )
}
