import { useTranslation } from "react-i18next"
import { Text as NativeText, View } from "react-native"

import { Text } from "@/components/ui/Text"

import type { Difference } from "./differences"
import { splitChangedText } from "./splitChangedText"

export function DifferencePanel({ field, text, otherText }: Difference) {
  const { t } = useTranslation()

  return (
    <View className="gap-2.5 rounded-surface border border-border bg-background p-3.5">
      <Text variant="subheading" isHeading>
        {t(`conflicts.fields.${field}`)}
      </Text>
      {text === otherText && field !== "photos" ? (
        <Text tone="muted">{t("conflicts.comparison.sameText")}</Text>
      ) : (
        <>
          <VersionText version="thisVersion" text={text} otherText={otherText} />
          <View className="h-px bg-border" />
          <VersionText version="otherVersion" text={otherText} otherText={text} />
        </>
      )}
    </View>
  )
}

type VersionTextProps = Omit<Difference, "field"> & { version: "thisVersion" | "otherVersion" }

function VersionText({ version, text, otherText }: VersionTextProps) {
  const { t } = useTranslation()
  const { prefix, changedText, suffix } = splitChangedText(text, otherText)
  const isPartlyChanged = prefix !== "" || suffix !== ""

  return (
    <View accessible className="gap-0.5">
      <Text variant="overline" tone={version === "thisVersion" ? "accent" : "muted"}>
        {t(`conflicts.comparison.${version}`)}
      </Text>
      {isPartlyChanged ? (
        <Text selectable>
          {prefix}
          <NativeText className="bg-gold/60 text-foreground dark:bg-gold/30">
            {changedText}
          </NativeText>
          {suffix}
        </Text>
      ) : (
        <Text selectable tone={text ? "default" : "muted"}>
          {text || t("conflicts.comparison.empty")}
        </Text>
      )}
    </View>
  )
}
