export const moon = {}
