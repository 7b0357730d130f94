export const profile = {
  defaultPenName: "Traveler",
}
