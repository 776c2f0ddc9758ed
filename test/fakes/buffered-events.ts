import type { Unsubscribe } from '@/utils/event-emitter';

/** Holds events until there is a listener, as the system does for a cold start. */
export function createBufferedEvents<Payload>() {
  const buffer: Payload[] = [];
  let currentListener: ((payload: Payload) => void) | null = null;
  return {
    emit(payload: Payload): void {
      if (currentListener) currentListener(payload);
      else buffer.push(payload);
    },
    subscribe(listener: (payload: Payload) => void): Unsubscribe {
      currentListener = listener;
      buffer.splice(0).forEach((payload) => listener(payload));
      return () => {
        currentListener = null;
      };
    },
  };
}
