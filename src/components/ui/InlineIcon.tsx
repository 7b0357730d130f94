import { useWindowDimensions } from "react-native"

import { DEFAULT_ICON_SIZE, Icon, type IconProps } from "./Icon"

const MAX_SCALE = 1.4

/** An icon beside text, which grows with the font scale. */
export function InlineIcon({ size = DEFAULT_ICON_SIZE, ...iconProps }: IconProps) {
  const { fontScale } = useWindowDimensions()
  return <Icon size={Math.round(size * Math.min(fontScale, MAX_SCALE))} {...iconProps} />
}
