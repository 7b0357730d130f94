import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { profileContentSchema } from "@/lib/records/schemas/profile"

const profileFormSchema = profileContentSchema.pick({ penName: true, archetype: true })

export type ProfileFormValues = z.infer<typeof profileFormSchema>

export function useProfileForm(defaultValues: ProfileFormValues): UseFormReturn<ProfileFormValues> {
  return useForm({ defaultValues, resolver: zodResolver(profileFormSchema) })
}
