export type Unsubscribe = () => void;

export function createEventEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(payload: Payload): void {
      for (const listener of [...listeners]) listener(payload);
    },
  };
}
