import { pick } from "es-toolkit/object/pick"

import { i18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"
import type { ProfileContent } from "@/lib/records/schemas/profile"

import { DEFAULT_PREFERENCES } from "./defaults"
import { CHOICE_FIELDS, type ChoiceField, type ProfileField } from "./types"

/** A profile from the server or from a backup has no `chosenFields`. */
type ChoiceSource = { content: ProfileContent; chosenFields?: ProfileField[] }

/** A field is chosen if the user set it on this device, or if its value is not the default. */
export function listChosenFields({ content, chosenFields = [] }: ChoiceSource): ChoiceField[] {
  return CHOICE_FIELDS.filter(
    field => chosenFields.includes(field) || !hasDefaultValue(content, field),
  )
}

/** The changes that give `target` the choices of `source`, without replacing a choice of its own. */
export function pickMissingChoices(
  target: ChoiceSource,
  source: ChoiceSource,
): Partial<ProfileContent> {
  const targetFields = listChosenFields(target)
  const fields = listChosenFields(source).filter(
    field => !targetFields.includes(field) && source.content[field] !== target.content[field],
  )
  return pick(source.content, fields)
}

function hasDefaultValue(content: ProfileContent, field: ChoiceField): boolean {
  if (field !== "penName") return content[field] === DEFAULT_PREFERENCES[field]
  return LANGUAGES.some(lng => content.penName === i18n.t("profile.defaultPenName", { lng }))
}
