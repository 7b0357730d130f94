export type ListenerSet<Value> = {
  subscribe(listener: (value: Value) => void): () => void
  notifyListeners(value: Value): void
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>()

  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    notifyListeners(value) {
      for (const listener of [...listeners]) listener(value)
    },
  }
}
