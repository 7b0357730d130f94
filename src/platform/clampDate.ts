export function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate
  if (maximumDate && date > maximumDate) return maximumDate
  return date
}
