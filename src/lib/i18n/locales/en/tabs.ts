export const tabs = {}
