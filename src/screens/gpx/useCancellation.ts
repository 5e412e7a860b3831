import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns a signal that aborts on `abortSignal` and when the component unmounts. */
  createSignal(): AbortSignal;
  abortSignal(): void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortSignal: () => controllerRef.current?.abort(),
  };
}
