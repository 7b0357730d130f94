import { StatusBar } from "expo-status-bar"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/ui/IconButton"
import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import { X } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { PaywallHero } from "./PaywallHero"

/** In points. From this offset the content passes under the status bar and the close button. */
const OPAQUE_HEADER_OFFSET = 8

type PaywallLayoutProps = {
  onClose: () => void
  children: ReactNode
}

export function PaywallLayout({ onClose, children }: PaywallLayoutProps) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false)

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <View
        className={mergeClassNames(
          "absolute inset-x-0 top-0 z-10 flex-row items-center",
          isHeaderOpaque && "bg-hero-edge",
        )}
        style={{ paddingTop: top }}
      >
        <IconButton
          icon={X}
          tone="onHero"
          label={t("common.close")}
          onPress={onClose}
          className="mx-2 my-1"
        />
        {isHeaderOpaque && (
          <Text
            aria-hidden
            variant="overline"
            tone="gold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="mr-15 flex-1 text-center"
          >
            {t("billing.paywall.productName")}
          </Text>
        )}
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsHeaderOpaque(event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        <PaywallHero />
        <View className="w-full max-w-content gap-5 self-center px-5 pt-5 pb-2">{children}</View>
      </ScrollView>
    </View>
  )
}
