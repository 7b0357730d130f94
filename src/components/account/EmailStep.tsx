import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useRef } from "react"
import { Controller, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

import { Button } from "@/components/ui/Button"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { TextField } from "@/components/ui/TextField"
import { useRequestCode } from "@/lib/account/queries"
import { emailFormSchema, type VerifiedIdentity } from "@/lib/account/schema"
import { hasErrorCode } from "@/lib/api/ApiError"

import { describeAccountError } from "./describeAccountError"
import { ProviderButtons } from "./ProviderButtons"
import { SignInHero } from "./SignInHero"

type EmailStepProps = {
  initialEmail: string
  onCodeSent: (email: string) => void
  onVerified: (identity: VerifiedIdentity) => void
}

export function EmailStep({ initialEmail, onCodeSent, onVerified }: EmailStepProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const codeRequest = useRequestCode()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema, { error: () => t("account.errors.invalidEmail") }),
  })

  const submitEmail = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: error => form.setError("email", { message: describeAccountError(error, t) }),
    })
  })

  // The mail may have been sent: by a request whose response was lost, or by an earlier one.
  const mayHaveCode =
    hasErrorCode(codeRequest.error, "network_error") ||
    hasErrorCode(codeRequest.error, "rate_limited")

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t("account.signIn.action")} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t("account.signIn.sendCode")}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <SignInHero />
      <ProviderButtons onVerified={onVerified} />
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <View onLayout={() => fieldState.error && scrollRef.current?.scrollToEnd()}>
            <TextField
              ref={field.ref}
              label={t("account.signIn.emailLabel")}
              placeholder={t("account.signIn.emailPlaceholder")}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitEmail()}
              error={fieldState.error?.message}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            {mayHaveCode && (
              <Button
                variant="ghost"
                size="compact"
                className="mt-1 self-center"
                label={t("account.signIn.hasCode")}
                onPress={form.handleSubmit(({ email }) => onCodeSent(email))}
              />
            )}
          </View>
        )}
      />
    </ScrollScreen>
  )
}
