import Star from "lucide-react-native/icons/star"

import { useColorToken } from "@/lib/theme/colorTokens"

type FavoriteStarProps = { size: number }

/** Decorative: its parent carries the accessible name. */
export function FavoriteStar({ size }: FavoriteStarProps) {
  const color = useColorToken("accent")
  return <Star color={color} fill={color} size={size} strokeWidth={1.75} />
}
