export const appLock = {}
