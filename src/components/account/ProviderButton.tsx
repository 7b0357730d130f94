import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { OAuthProvider } from "@/lib/services"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { AppleLogo, GoogleLogo } from "./ProviderLogos"

const VARIANTS = {
  apple: { Logo: AppleLogo, face: "bg-apple-button", text: "text-on-apple-button" },
  google: { Logo: GoogleLogo, face: "border border-outline bg-surface", text: "text-foreground" },
}

type ProviderButtonProps = {
  provider: OAuthProvider
  isDisabled: boolean
  onPress: () => void
}

export function ProviderButton({ provider, isDisabled, onPress }: ProviderButtonProps) {
  const { t } = useTranslation()
  const { Logo, face, text } = VARIANTS[provider]
  const label = t(`account.signIn.${provider}`)

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-13 flex-row items-center justify-center gap-2.5 rounded-control px-5 py-2",
        face,
        isDisabled ? "opacity-45" : "active:opacity-70",
      )}
    >
      <View aria-hidden>
        <Logo />
      </View>
      <Text variant="bodyStrong" className={mergeClassNames("shrink text-center", text)}>
        {label}
      </Text>
    </Pressable>
  )
}
