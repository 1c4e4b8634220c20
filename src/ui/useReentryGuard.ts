import { useRef } from "react";

type RunGuarded = <TResult>(action: () => Promise<TResult>) => Promise<TResult | undefined>;

/** Returns a function that runs an action, or resolves to undefined while another is running. */
export function useReentryGuard(): RunGuarded {
  // A second tap can arrive before a state change has rendered.
  const isRunning = useRef(false);

  return async (action) => {
    if (isRunning.current) {
      return undefined;
    }
    isRunning.current = true;
    try {
      return await action();
    } finally {
      isRunning.current = false;
    }
  };
}
