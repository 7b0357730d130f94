import { ReduceMotion } from "react-native-reanimated"

export const SPRING_CONFIG = {
  damping: 32,
  stiffness: 340,
  mass: 1,
  reduceMotion: ReduceMotion.System,
}
