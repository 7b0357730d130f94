import { createContext, use } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { TONES, type Tone } from "@/lib/theme/tones"

const VARIANT_CLASSES = {
  display: "font-display text-[30px] leading-[38px]",
  title: "font-display text-[24px] leading-[31px]",
  heading: "font-display text-[19px] leading-[25px]",
  subheading: "font-display text-[17px] leading-[23px]",
  quote: "font-display-italic text-[22px] leading-[31px]",
  body: "font-body text-[16px] leading-[24px]",
  bodyStrong: "font-body-semibold text-[16px] leading-[22px]",
  bodySmall: "font-body text-[14px] leading-[20px]",
  label: "font-body-medium text-[14px] leading-[20px]",
  labelStrong: "font-body-semibold text-[14px] leading-[20px]",
  caption: "font-body-medium text-[13px] leading-[18px]",
  overline: "font-body-semibold text-[11px] leading-[16px] tracking-[1.5px] uppercase",
}

type TextVariant = keyof typeof VARIANT_CLASSES

// Large type scales less than body text, as in the system's text styles, so that words still fit.
// At iOS's maximum font scale of 3.6, a button's label would push its neighbours off the screen.
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  quote: 1.6,
  heading: 1.8,
  subheading: 2,
  bodyStrong: 2,
  label: 2,
  labelStrong: 2,
  caption: 2,
  overline: 2,
}

type TextProps = NativeTextProps & {
  variant?: TextVariant
  tone?: Tone
  isHeading?: boolean
}

/** For bars that do not scroll, which must leave room for the content and the keyboard. */
export const MAX_BAR_FONT_SCALE = 1.3

/** Limits the font scale of every Text below the provider. */
export const FontScaleLimitContext = createContext<number | undefined>(undefined)

export function Text({
  variant = "body",
  tone = "default",
  isHeading = false,
  className,
  ...textProps
}: TextProps) {
  const maxFontScale = use(FontScaleLimitContext) ?? MAX_FONT_SCALES[variant]

  return (
    <NativeText
      role={isHeading ? "heading" : undefined}
      maxFontSizeMultiplier={maxFontScale}
      className={mergeClassNames(VARIANT_CLASSES[variant], TONES[tone].className, className)}
      {...textProps}
    />
  )
}
