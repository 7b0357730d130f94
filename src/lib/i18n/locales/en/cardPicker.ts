export const cardPicker = {}
